import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import ShowMoreButton from '../../components/ui/ShowMoreButton.jsx';
import {useShownItems} from '../../hooks/useShownItems.js';
import {t} from '../../locales/i18n.js';
import AlarmRow from './AlarmRow.jsx';
import {useDueAlarms} from './useDueAlarms.js';

const INITIAL_ROW_COUNT = 3;

export default function DueRemindersSection() {
  const alarms = useDueAlarms();
  const {shownItems, nextPageSize, showNextPage} = useShownItems(alarms, INITIAL_ROW_COUNT);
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
        {shownItems.map(alarm => (
          <AlarmRow key={alarm.id} alarm={alarm} />
        ))}
        {nextPageSize > 0 && <ShowMoreButton count={nextPageSize} onPress={showNextPage} />}
      </RowGroup>
    </>
  );
}
