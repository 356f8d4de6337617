import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {selectActiveTrackers} from '../../store/trackers.js';
import QuickLogSheet from './QuickLogSheet.jsx';

/** Returns the action of Home's "Log" button. Without a tracker, it leads to the templates. */
export function useQuickLog() {
  const navigation = useNavigation();
  const {showOverlay} = useOverlays();
  const hasTrackers = useSelector(state => selectActiveTrackers(state).length > 0);

  return async function openQuickLog() {
    if (!hasTrackers) {
      navigation.navigate('Trackers');
      return;
    }
    const trackerId = await showOverlay(close => (
      <QuickLogSheet onOpenForm={close} onLogged={() => close()} />
    ));
    if (trackerId) {
      navigation.navigate('TrackerEntryForm', {trackerId});
    }
  };
}
