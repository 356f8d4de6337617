import {FormikProvider} from 'formik';
import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import {object, string} from 'yup';
import {dateSchema} from '../../../functions/shared/fieldSchemas.js';
import {fromWallClock} from '../../../functions/shared/timeZones.js';
import WallClockRow from '../../components/form/WallClockRow.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {REPEAT_VALUES} from '../../domain/reminders.js';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import PermissionBanner from '../notifications/PermissionBanner.jsx';
import {useNotificationPermission} from '../notifications/useNotificationPermission.js';
import {formatSchedule} from './reminderPresentation.js';

function createScheduleSchema(timeZone) {
  const isUpcoming = schedule =>
    schedule.repeat !== 'none' || Date.parse(fromWallClock(schedule, timeZone)) > Date.now();
  return object({
    repeat: string().oneOf(REPEAT_VALUES),
    date: dateSchema,
    time: string().test('future', 'validation.reminderPast', (_, {parent}) => isUpcoming(parent)),
  });
}

/** Edits a schedule, `{date, time, repeat}`. It offers removal if `onRemove` is given. */
export default function ReminderSheet({title, initialValues, onSubmit, onRemove}) {
  const {timeZone} = useRegion();
  const dateFormatter = useDateFormatter();
  const {shouldRequest} = useNotificationPermission();
  const form = useForm({schema: createScheduleSchema(timeZone), initialValues, onSubmit});

  const footer = (
    <>
      <Button label={t('reminders.save')} onPress={form.submitForm} />
      {onRemove && (
        <Button isCompact variant="dangerPlain" label={t('reminders.remove')} onPress={onRemove} />
      )}
    </>
  );

  return (
    <FormikProvider value={form}>
      <Sheet title={title} subtitle={formatSchedule(form.values, dateFormatter)} footer={footer}>
        <ChipRow role="radiogroup" aria-label={t('reminders.repeatLabel')}>
          {REPEAT_VALUES.map(repeat => (
            <ChoiceChip
              key={repeat}
              background="fill"
              label={t(`reminders.repeat.${repeat}`)}
              isSelected={repeat === form.values.repeat}
              onPress={() => form.setFieldValue('repeat', repeat)}
            />
          ))}
        </ChipRow>
        <WallClockRow
          name="time"
          icon={ClockIcon}
          title={t(form.values.repeat === 'none' ? 'reminders.when' : 'reminders.from')}
          dateLabel={t('reminders.date')}
          timeLabel={t('reminders.time')}
          value={form.values}
          onChange={form.setValues}
        />
        {shouldRequest ? (
          <Banner icon={BellIcon} message={t('reminders.permissionReason')} />
        ) : (
          <PermissionBanner />
        )}
      </Sheet>
    </FormikProvider>
  );
}
