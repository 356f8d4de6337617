import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useStore} from 'react-redux';
import DateTimeButton from '../../components/form/DateTimeButton.jsx';
import FieldError from '../../components/form/FieldError.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import NoteRow from '../../components/form/NoteRow.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {showToast, showUndoToast} from '../../components/ui/toasts.js';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {hasUnit} from '../../domain/trackers.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createEntry, deleteEntry, updateEntry} from '../../services/trackers.js';
import {selectDayEntries} from '../../store/trackers.js';
import {spacing} from '../../theme.js';
import {pickChangedFields} from '../../utils/objects.js';
import EntryValueField from './EntryValueField.jsx';
import {createEntrySchema} from './formSchemas.js';
import MissingTrackerScreen from './MissingTrackerScreen.jsx';
import {useNumberFormatter} from './useNumberFormatter.js';

const DEFAULT_VALUES = {count: 1, yesno: 1, scale: null, number: null};

function EntryForm({navigation, tracker, entryId, defaultDate}) {
  const {kind} = tracker;
  const session = useSession();
  const store = useStore();
  const {today} = useRegion();
  const numberFormatter = useNumberFormatter();
  const record = useRecord('trackerEntries', entryId);
  // If another device deletes the entry while the form is open, saving creates it again.
  const entry = record?.cleared ? null : record;
  const [original] = useState(entry ?? {date: defaultDate ?? today, value: DEFAULT_VALUES[kind]});
  const [isDeleted, setIsDeleted] = useState(false);
  // After travel to the west, an existing entry can be dated tomorrow.
  const maximumDate = original.date > today ? original.date : today;

  const wouldReplaceNote = date =>
    kind === 'yesno' &&
    selectDayEntries(store.getState(), tracker.id, date).some(
      ({id, note}) => id !== entryId && note,
    );

  const form = useEditorForm({
    schema: createEntrySchema({kind, maximumDate, wouldReplaceNote, numberFormatter}),
    initialValues: {
      value: hasUnit(kind) ? numberFormatter.formatInputText(original.value) : original.value,
      date: original.date,
      note: original.note ?? '',
    },
    onSubmit(values) {
      if (entry) {
        updateEntry(session, tracker, entry, pickChangedFields(original, values));
      } else {
        createEntry(session, tracker, values);
      }
      showToast(t('trackers.entries.saved'));
      navigation.goBack();
    },
  });

  // The screen closes one render after the reset, so that it does not ask about discarding edits.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function handleDelete() {
    showUndoToast(t('trackers.entries.deleted'), deleteEntry(session, tracker, entry));
    form.resetForm();
    setIsDeleted(true);
  }

  return (
    <FormScreen
      form={form}
      title={t(entryId ? 'trackers.entries.editTitle' : 'trackers.entries.log')}
      subtitle={`${tracker.name} · ${t('visibility.private')}`}
      actions={
        entry && (
          <IconButton
            icon={TrashIcon}
            label={t('trackers.entries.delete')}
            onPress={handleDelete}
          />
        )
      }
      submitLabel={t('trackers.entries.save')}>
      <EntryValueField tracker={tracker} />
      <RowGroup>
        <View>
          <Row
            icon={CalendarIcon}
            title={t('trackers.entries.date')}
            trailing={
              <DateTimeButton
                mode="date"
                label={t('trackers.entries.date')}
                value={form.values.date}
                maximumDate={maximumDate}
                onChange={date => form.setFieldValue('date', date)}
              />
            }
          />
          <FieldError name="date" style={styles.dateError} />
        </View>
        <NoteRow />
      </RowGroup>
    </FormScreen>
  );
}

/** Edits the route's `entryId`, or logs a new entry of `trackerId` on `date`, which defaults to today. */
export default function EntryFormScreen({navigation, route}) {
  const {trackerId, entryId, date} = route.params;
  const tracker = useRecord('trackers', trackerId);
  if (!tracker) {
    return <MissingTrackerScreen />;
  }
  return (
    <EntryForm navigation={navigation} tracker={tracker} entryId={entryId} defaultDate={date} />
  );
}

const styles = StyleSheet.create({
  dateError: {paddingBottom: spacing.md},
});
