import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {t} from '../../locales/i18n.js';

export default function FileSummary({fileName, diff}) {
  const {additions, updates, unchangedCount, skippedEntries} = diff;
  const details = [
    t('calendarFiles.eventCount', {count: additions.length + updates.length + unchangedCount}),
    unchangedCount > 0 && t('calendarFiles.counts.unchanged', {count: unchangedCount}),
    skippedEntries.length > 0 && t('calendarFiles.counts.skipped', {count: skippedEntries.length}),
  ];
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={CalendarDaysIcon} color="violet" />}
        title={fileName ?? t('calendarFiles.unnamedFile')}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </RowGroup>
  );
}
