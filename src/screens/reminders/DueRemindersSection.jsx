import {useState} from 'react';
import Button from '../../components/ui/Button.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import AlarmRow from './AlarmRow.jsx';
import {useDueAlarms} from './useDueAlarms.js';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

export default function DueRemindersSection() {
  const alarms = useDueAlarms();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (alarms.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('reminders.title')}
        detail={t('reminders.dueCount', {count: alarms.length})}
      />
      <RowGroup>
        {alarms.slice(0, rowCount).map(alarm => (
          <AlarmRow key={alarm.id} alarm={alarm} />
        ))}
        {alarms.length > rowCount && (
          <Button
            isCompact
            variant="plain"
            label={t('reminders.showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
}
