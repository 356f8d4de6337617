import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {createEntry, setDayValue, uncheckDay} from '../../services/trackers.js';

/** Returns the one-tap ways to log `tracker`. Each offers Undo, then calls the optional `onLogged`. */
export function useLogActions(tracker, onLogged) {
  const session = useSession();
  const {name} = tracker;

  function confirmLog(message, undo) {
    showUndoToast(message, undo);
    onLogged?.();
  }

  return {
    incrementCount(date) {
      confirmLog(
        t('trackers.log.incremented', {name}),
        createEntry(session, tracker, {date, value: 1}),
      );
    },
    setRating(date, value) {
      confirmLog(
        t('trackers.log.rate', {name, value}),
        setDayValue(session, tracker, {date, value}),
      );
    },
    setChecked(date, isChecked) {
      if (isChecked) {
        confirmLog(
          t('trackers.log.checked', {name}),
          setDayValue(session, tracker, {date, value: 1}),
        );
      } else {
        confirmLog(t('trackers.log.unchecked', {name}), uncheckDay(session, tracker, date));
      }
    },
  };
}
