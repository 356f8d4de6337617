import {useFormikContext} from 'formik';
import NoteRow from '../../components/form/NoteRow.jsx';
import PlaceRow from '../../components/form/PlaceRow.jsx';
import TimeSpanRows from '../../components/form/TimeSpanRows.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import ConflictStatus from './ConflictStatus.jsx';

/** `requestId` is omitted for a new request. */
export default function ProposalFields({requestId}) {
  const {values} = useFormikContext();
  return (
    <>
      <RowGroup>
        <TimeSpanRows />
      </RowGroup>
      <ConflictStatus proposal={values} requestId={requestId} />
      <RowGroup>
        <PlaceRow />
        <NoteRow />
      </RowGroup>
    </>
  );
}
