import {useSelector} from 'react-redux';
import {object} from 'yup';
import {
  placeAndNoteFields,
  timeSpanFields,
  titleSchema,
} from '../../../functions/shared/fieldSchemas.js';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import NoteRow from '../../components/form/NoteRow.jsx';
import PlaceRow from '../../components/form/PlaceRow.jsx';
import TimeSpanRows from '../../components/form/TimeSpanRows.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {createTimedSpan, getNextFullHour} from '../../domain/timeSpans.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {createEvent} from '../../services/events.js';
import {selectDefaultCircleId} from '../../store/circles.js';

const eventSchema = object({title: titleSchema, ...timeSpanFields, ...placeAndNoteFields});

export default function EventFormScreen({navigation}) {
  const session = useSession();
  const {timeZone} = useRegion();
  const circleId = useSelector(selectDefaultCircleId);

  const form = useEditorForm({
    schema: eventSchema,
    initialValues: {
      title: '',
      circleId,
      ...createTimedSpan({...getNextFullHour(Date.now(), timeZone), durationMinutes: 60, timeZone}),
    },
    onSubmit(values) {
      createEvent(session, values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('events.newTitle')} submitLabel={t('events.save')}>
      <TitleField
        autoFocus
        label={t('events.titleLabel')}
        placeholder={t('events.titlePlaceholder')}
      />
      <RowGroup>
        <TimeSpanRows />
      </RowGroup>
      <VisibilityPicker
        circleId={form.values.circleId}
        onChange={value => form.setFieldValue('circleId', value)}
      />
      <RowGroup>
        <PlaceRow />
        <NoteRow />
      </RowGroup>
    </FormScreen>
  );
}
