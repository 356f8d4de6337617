import NoteRow from '../../components/form/NoteRow.jsx';
import PlaceRow from '../../components/form/PlaceRow.jsx';
import TimeSpanRows from '../../components/form/TimeSpanRows.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import StartPresets from './StartPresets.jsx';

export default function ProposalFields({notePlaceholder}) {
  return (
    <>
      <SectionHeader title={t('requests.when')} />
      <StartPresets />
      <RowGroup>
        <TimeSpanRows />
      </RowGroup>
      <RowGroup>
        <PlaceRow />
        <NoteRow placeholder={notePlaceholder} />
      </RowGroup>
    </>
  );
}
