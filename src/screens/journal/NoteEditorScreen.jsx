import {StyleSheet, View} from 'react-native';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useIsKeyboardVisible} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {isBlankNote} from '../../domain/notes.js';
import {spacing} from '../../theme.js';
import SharingBanner from '../library/SharingBanner.jsx';
import {useOwnership} from '../library/useOwnership.js';
import ConflictBanner from './ConflictBanner.jsx';
import IdeaFooter from './IdeaFooter.jsx';
import NoteDetailsRow from './NoteDetailsRow.jsx';
import NoteHeader from './NoteHeader.jsx';
import NoteText from './NoteText.jsx';
import OverflowBanner from './OverflowBanner.jsx';
import {useNoteEditor} from './useNoteEditor.js';

function NotePage({editor}) {
  const {note} = editor;
  const {isOwn, isInFormerCircle, circle} = useOwnership(note);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isEditable = isOwn && !isInFormerCircle;
  const hasFooter = note.type === 'idea' && !isBlankNote(note) && !isKeyboardVisible;

  return (
    <Screen background="card">
      <NoteHeader editor={editor} isEditable={isEditable} />
      <SyncIndicator />
      <View style={styles.details}>
        <NoteDetailsRow editor={editor} isEditable={isEditable} />
        <SharingBanner record={note} onMakePrivate={() => editor.setCircle(null)} />
        {isEditable && !isKeyboardVisible && <ConflictBanner editor={editor} />}
        {isEditable && <OverflowBanner noteId={note.id} isCompact={isKeyboardVisible} />}
      </View>
      <NoteText editor={editor} isEditable={isEditable} />
      {hasFooter && <IdeaFooter note={note} circleId={circle?.id} />}
    </Screen>
  );
}

function NoteEditor(params) {
  const editor = useNoteEditor(params);
  return editor.note ? (
    <NotePage editor={editor} />
  ) : (
    <UnavailableScreen headerTitle={t('journal.types.note')} />
  );
}

/** The route names a `noteId`, or gives the optional `type` and `circleId` of a new note. */
export default function NoteEditorScreen({route}) {
  return <NoteEditor key={route.params?.noteId} {...route.params} />;
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
