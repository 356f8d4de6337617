import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Input from '../../components/ui/Input.jsx';
import Text from '../../components/ui/Text.jsx';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {selectNoteOverflow} from '../../store/notes.js';
import {spacing} from '../../theme.js';

/** The note's title and body. The body input scrolls by itself, so the platform keeps its caret in view. */
export default function NoteText({editor: {note, isDraft, setText}, isEditable}) {
  const bodyRef = useRef(null);
  const paddingBottom = useBottomInset() + spacing.lg;
  const title = note.title + useSelector(state => selectNoteOverflow(state, note.id, 'title'));
  const body = note.body + useSelector(state => selectNoteOverflow(state, note.id, 'body'));

  if (!isEditable) {
    return (
      <ScrollView contentContainerStyle={{paddingBottom}}>
        {title !== '' && (
          <Text selectable role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
        )}
        <Text selectable style={styles.body}>
          {body}
        </Text>
      </ScrollView>
    );
  }
  return (
    <>
      <Input
        multiline
        variant="title"
        label={t('journal.title')}
        placeholder={t('journal.title')}
        value={title}
        returnKeyType="next"
        submitBehavior="submit"
        style={[styles.title, styles.titleInput]}
        onChangeText={text => setText('title', text)}
        onSubmitEditing={() => bodyRef.current.focus()}
      />
      <Input
        ref={bodyRef}
        multiline
        autoFocus={isDraft}
        label={t('journal.body')}
        placeholder={t(`journal.bodyPlaceholder.${note.type}`)}
        value={body}
        style={[styles.body, styles.bodyInput, {paddingBottom}]}
        onChangeText={text => setText('body', text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: 20, paddingTop: spacing.sm, paddingBottom: spacing.sm},
  // Pasted text can exceed the title's length limit, and must leave space for the body.
  titleInput: {maxHeight: '40%', flexShrink: 0},
  body: {paddingHorizontal: 20, fontSize: 17, lineHeight: 26},
  bodyInput: {flex: 1, textAlignVertical: 'top'},
});
