import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import Chip from '../../components/ui/Chip.jsx';
import DateBlock from '../../components/ui/DateBlock.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import {useRegion} from '../../context/clock.jsx';
import {getNoteDate, summarizeNote} from '../../domain/notes.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectOverflowField} from '../../store/notes.js';
import CardFooter from '../library/CardFooter.jsx';
import {NOTE_ICONS} from './noteTypeOptions.js';

/** Below a month's heading (`showsDay`) the card starts with its day, and elsewhere with its type's icon. */
function NoteCard({noteId, showsDay}) {
  const navigation = useNavigation();
  const {timeZone} = useRegion();
  const note = useRecord('notes', noteId);
  const circle = useRecord('circles', note?.circleId);
  const overflowField = useSelector(state => selectOverflowField(state, noteId));
  if (!note) {
    return null;
  }

  const {title, excerpt} = summarizeNote(note);
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('NoteEditor', {noteId})}>
      {showsDay ? (
        <DateBlock date={getNoteDate(note, timeZone)} />
      ) : (
        <IconTile icon={NOTE_ICONS[note.type]} color={circle?.color} />
      )}
      <View style={styles.content}>
        <Text variant="heading" color={title ? 'text' : 'textMuted'} numberOfLines={2}>
          {title || t('journal.untitled')}
        </Text>
        {Boolean(note.conflictOfId) && (
          <Chip color="amber" label={t('journal.conflictChip')} style={styles.chip} />
        )}
        {overflowField && (
          <Chip color="danger" label={t('journal.overflowChip')} style={styles.chip} />
        )}
        {excerpt !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <CardFooter record={note} typeLabel={t(`journal.types.${note.type}`)} />
      </View>
    </Card>
  );
}

export default memo(NoteCard);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingVertical: 14},
  content: {flex: 1, gap: 5},
  chip: {alignSelf: 'flex-start'},
});
