import {useSelector} from 'react-redux';
import Sheet from '../../components/ui/Sheet.jsx';
import {t} from '../../locales/i18n.js';
import {selectActiveTrackers} from '../../store/trackers.js';
import TrackerLogRow from './TrackerLogRow.jsx';

export default function QuickLogSheet({onOpenForm, onLogged}) {
  const trackers = useSelector(selectActiveTrackers);
  return (
    <Sheet title={t('trackers.quickLogTitle')} subtitle={t('trackers.quickLogSubtitle')}>
      {trackers.map(tracker => (
        <TrackerLogRow
          key={tracker.id}
          tracker={tracker}
          onPress={() => onOpenForm(tracker.id)}
          onOpenForm={() => onOpenForm(tracker.id)}
          onLogged={onLogged}
        />
      ))}
    </Sheet>
  );
}
