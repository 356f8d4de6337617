import {useNavigation} from '@react-navigation/native';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/esm/ArrowsRightLeftIcon.js';
import BookmarkIcon from 'react-native-heroicons/outline/esm/BookmarkIcon.js';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/esm/EllipsisHorizontalIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import BookmarkSolidIcon from 'react-native-heroicons/solid/esm/BookmarkIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {deleteNote} from '../../services/notes.js';
import {selectOverflowField} from '../../store/notes.js';
import {selectIsOffline, selectIsStorageFailing} from '../../store/syncStatus.js';
import {useOwnership} from '../library/useOwnership.js';
import {buildNoteTypeOptions} from './noteTypeOptions.js';

function selectSaveStatusKey(state, {note, isDraft}) {
  if (isDraft) {
    return 'journal.savesAsYouType';
  }
  if (selectIsStorageFailing(state)) {
    return 'journal.notSaved';
  }
  const isLocalOnly =
    (note.isUnsent && selectIsOffline(state)) || selectOverflowField(state, note.id);
  return isLocalOnly ? 'journal.savedOnPhone' : 'journal.saved';
}

export default function NoteHeader({editor, isEditable}) {
  const {note} = editor;
  const session = useSession();
  const navigation = useNavigation();
  const {showMenu} = useOverlays();
  const {isOwn, authorName} = useOwnership(note);
  const originalNote = useRecord('notes', note.conflictOfId);
  const saveStatusKey = useSelector(state => selectSaveStatusKey(state, editor));
  const typeLabel = t(`journal.types.${note.type}`);
  const readOnlyLabel = isOwn ? t('journal.readOnly') : t('journal.writtenBy', {name: authorName});

  function handleDelete() {
    showUndoToast(t(`journal.deleted.${note.type}`), deleteNote(session, note));
    navigation.goBack();
  }

  function showTypeMenu() {
    showMenu({
      title: t('journal.changeType'),
      options: buildNoteTypeOptions({selectedType: note.type, onSelect: editor.setType}),
    });
  }

  function showOptions() {
    showMenu({
      title: typeLabel,
      options: [
        isEditable && {
          icon: ArrowsRightLeftIcon,
          label: t('journal.changeType'),
          onPress: showTypeMenu,
        },
        originalNote && {
          icon: DocumentDuplicateIcon,
          label: t('journal.openOriginal'),
          onPress: () => navigation.push('NoteEditor', {noteId: originalNote.id}),
        },
        !editor.isDraft && {
          icon: TrashIcon,
          label: t('common.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  return (
    <Header
      title={typeLabel}
      subtitle={isEditable ? t(saveStatusKey) : readOnlyLabel}
      leading={<BackButton />}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon={note.pinned ? BookmarkSolidIcon : BookmarkIcon}
              label={t(note.pinned ? 'journal.unpin' : 'journal.pin')}
              onPress={() => editor.setFields({pinned: !note.pinned})}
            />
          )}
          {isOwn && (
            <IconButton
              icon={EllipsisHorizontalIcon}
              label={t('common.moreOptions')}
              onPress={showOptions}
            />
          )}
        </>
      }
    />
  );
}
