import {StyleSheet} from 'react-native';
import LockClosedSolidIcon from 'react-native-heroicons/solid/esm/LockClosedIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import DateTimeButton from '../../components/form/DateTimeButton.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import Text from '../../components/ui/Text.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import VisibilitySheet from '../../components/VisibilitySheet.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getNoteDate} from '../../domain/notes.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE} from '../../theme.js';

function VisibilityButton({circleId, onChange}) {
  const {showOverlay} = useOverlays();
  const circle = useRecord('circles', circleId);
  const label = circle?.name ?? t('visibility.private');

  async function handlePress() {
    const nextCircleId = await showOverlay(close => (
      <VisibilitySheet initialCircleId={circleId} onSubmit={close} />
    ));
    if (nextCircleId !== undefined) {
      onChange(nextCircleId);
    }
  }

  return (
    <ChoiceChip
      role="button"
      aria-label={`${t('visibility.title')}, ${label}`}
      aria-checked={undefined}
      icon={circle ? UsersSolidIcon : LockClosedSolidIcon}
      label={label}
      isSelected={Boolean(circle)}
      color={circle?.color}
      background="fill"
      onPress={handlePress}
    />
  );
}

/** The note's date and who can see it. */
export default function NoteDetailsRow({editor: {note, setCircle, setFields}, isEditable}) {
  const {timeZone} = useRegion();
  const {formatDate} = useDateFormatter();
  const date = getNoteDate(note, timeZone);

  return (
    <ChipRow style={styles.row}>
      {isEditable && note.type === 'diary' ? (
        <DateTimeButton
          mode="date"
          label={t('journal.entryDate')}
          value={date}
          onChange={entryDate => setFields({entryDate})}
        />
      ) : (
        <Text variant="captionStrong" color="textMuted">
          {formatDate(date)}
        </Text>
      )}
      {isEditable ? (
        <VisibilityButton circleId={note.circleId} onChange={setCircle} />
      ) : (
        <VisibilityChip circleId={note.circleId} />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'space-between', alignContent: 'center'},
});
