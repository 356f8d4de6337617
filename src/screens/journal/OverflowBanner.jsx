import {useNavigation, usePreventRemove} from '@react-navigation/native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {NOTE_TEXT_LIMITS} from '../../domain/notes.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {moveNoteOverflow} from '../../services/notes.js';
import {selectOverflowField} from '../../store/notes.js';
import {selectRecord} from '../../store/records.js';

/** Appears while a note's title or body is past its limit, and asks about the excess before the screen closes. */
export default function OverflowBanner({noteId, isCompact}) {
  const session = useSession();
  const navigation = useNavigation();
  const {askConfirmation} = useOverlays();
  const field = useSelector(state => selectOverflowField(state, noteId));
  const message = field && t(`journal.overflowMessage.${field}`, {max: NOTE_TEXT_LIMITS[field]});
  const actionLabel = field && t(`journal.moveOverflow.${field}`);

  function moveOverflow() {
    moveNoteOverflow(session, noteId);
    showToast(t(`journal.overflowMoved.${field}`));
  }

  usePreventRemove(Boolean(field), async ({data}) => {
    const isDeleted = !selectRecord(session.store.getState(), 'notes', noteId);
    if (isDeleted) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t('journal.overflowChip'),
      message,
      confirmLabel: actionLabel,
      cancelLabel: t('form.keepEditing'),
    });
    if (isConfirmed) {
      moveOverflow();
      navigation.dispatch(data.action);
    }
  });

  if (!field) {
    return null;
  }
  // On a small phone, the banner and the keyboard together would leave no room for the text.
  if (isCompact) {
    return <ErrorMessage message={t('validation.tooLong', {max: NOTE_TEXT_LIMITS[field]})} />;
  }
  return (
    <Banner
      icon={ExclamationTriangleIcon}
      color="danger"
      message={message}
      actionLabel={actionLabel}
      onAction={moveOverflow}
    />
  );
}
