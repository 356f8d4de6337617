import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {MAX_NOTE_BODY_LENGTH} from '../../../functions/shared/limits.js';
import {showErrorToast} from '../../components/ui/toasts.js';
import {MAX_INPUT_LENGTH} from '../../config/textInput.js';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {
  createNote,
  deleteNoteIfBlank,
  setNoteCircle,
  setNoteText,
  updateNote,
} from '../../services/notes.js';
import {selectDefaultCircleId} from '../../store/circles.js';
import {createId} from '../../utils/ids.js';

/**
 * Returns the edited `note`, which is null if it is unavailable, and functions that change it. A new note is a draft
 * until its first keystroke. From then on the store's record is the only copy, so another device's edit shows at once.
 */
export function useNoteEditor({noteId: existingNoteId, type = 'note', circleId}) {
  const session = useSession();
  const navigation = useNavigation();
  const {today} = useRegion();
  const defaultCircleId = useSelector(selectDefaultCircleId);
  const isNew = !existingNoteId;
  const [noteId] = useState(() => existingNoteId ?? createId());
  const [draft, setDraft] = useState(
    isNew
      ? {
          id: noteId,
          userId: session.userId,
          type,
          title: '',
          body: '',
          entryDate: today,
          circleId: type === 'diary' ? null : (circleId ?? defaultCircleId),
        }
      : null,
  );
  const note = useRecord('notes', noteId) ?? draft;

  useEffect(() => {
    if (!isNew) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () => deleteNoteIfBlank(session, noteId));
  }, [isNew, navigation, noteId, session]);

  function setFields(fields) {
    if (draft) {
      setDraft(current => ({...current, ...fields}));
    } else {
      updateNote(session, noteId, fields);
    }
  }

  function setCircle(nextCircleId) {
    if (draft) {
      setFields({circleId: nextCircleId});
    } else {
      setNoteCircle(session, note, nextCircleId);
    }
  }

  /** A diary entry always starts private, also when another note becomes one. */
  function setType(nextType) {
    if (nextType === 'diary' && note.type !== 'diary') {
      setCircle(null);
    }
    setFields({type: nextType});
  }

  function setText(field, text) {
    if (text.length > MAX_INPUT_LENGTH) {
      showErrorToast(t('journal.pasteRefused', {max: MAX_NOTE_BODY_LENGTH}));
      return;
    }
    if (draft) {
      createNote(session, draft);
      setDraft(null);
    }
    setNoteText(session, noteId, field, text);
  }

  return {note, isDraft: Boolean(draft), setFields, setCircle, setType, setText};
}
