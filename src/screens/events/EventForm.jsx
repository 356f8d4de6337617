import {mixed, object} from 'yup';
import {
  placeAndNoteFields,
  timeSpanFields,
  titleSchema,
} from '../../../functions/shared/fieldSchemas.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import NoteRow from '../../components/form/NoteRow.jsx';
import PlaceRow from '../../components/form/PlaceRow.jsx';
import TimeSpanRows from '../../components/form/TimeSpanRows.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import {getStartDate} from '../../domain/repeatSettings.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import EventReminderRow from '../reminders/EventReminderRow.jsx';
import FreeSwitchRow from './FreeSwitchRow.jsx';
import RepeatField from './RepeatField.jsx';
import VisibilityRow from './VisibilityRow.jsx';

const eventSchema = object({
  title: titleSchema,
  ...timeSpanFields,
  ...placeAndNoteFields,
  repeat: mixed()
    .nullable()
    .test(
      'end',
      'validation.repeatEndsBeforeStart',
      (repeat, {parent}) => !repeat?.untilDate || repeat.untilDate >= getStartDate(parent),
    ),
});

/**
 * Edits a draft and its reminder, and passes both to `onSubmit`. `isOccurrence` leaves out what belongs to a whole
 * series. `children` go above the fields.
 */
export default function EventForm({
  initialDraft,
  initialReminderOffset = null,
  isOccurrence,
  onSubmit,
  children,
  ...headerProps
}) {
  const form = useEditorForm({
    schema: eventSchema,
    initialValues: {...initialDraft, reminderOffset: initialReminderOffset},
    onSubmit: ({reminderOffset, ...draft}) => onSubmit(draft, reminderOffset),
  });
  const {values, setFieldValue} = form;

  return (
    <FormScreen form={form} submitLabel={t('events.save')} {...headerProps}>
      {children}
      <TitleField
        autoFocus={!initialDraft.title}
        label={t('events.titleLabel')}
        placeholder={t('events.titlePlaceholder')}
      />
      <RowGroup>
        <TimeSpanRows />
        {!isOccurrence && <RepeatField />}
        {!isOccurrence && (
          <EventReminderRow
            value={values.reminderOffset}
            allDay={values.allDay}
            onChange={offset => setFieldValue('reminderOffset', offset)}
          />
        )}
        {isOccurrence && <VisibilityRow circleId={values.circleId} />}
      </RowGroup>
      {!isOccurrence && (
        <VisibilityPicker
          circleId={values.circleId}
          onChange={circleId => setFieldValue('circleId', circleId)}
        />
      )}
      <RowGroup>
        <PlaceRow />
        <NoteRow />
        <FreeSwitchRow event={values} onChange={isFree => setFieldValue('isFree', isFree)} />
      </RowGroup>
    </FormScreen>
  );
}
