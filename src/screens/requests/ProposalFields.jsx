import NoteRow from '../../components/form/NoteRow.jsx';
import PlaceRow from '../../components/form/PlaceRow.jsx';
import TimeSpanRows from '../../components/form/TimeSpanRows.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';

export default function ProposalFields() {
  return (
    <>
      <RowGroup>
        <TimeSpanRows />
      </RowGroup>
      <RowGroup>
        <PlaceRow />
        <NoteRow />
      </RowGroup>
    </>
  );
}
