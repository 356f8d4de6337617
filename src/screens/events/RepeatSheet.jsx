import {FormikProvider, useFormikContext} from 'formik';
import {View} from 'react-native';
import {number, object} from 'yup';
import {addMonths} from '../../../functions/shared/dates.js';
import DateTimeButton from '../../components/form/DateTimeButton.jsx';
import FieldError from '../../components/form/FieldError.jsx';
import FieldInput from '../../components/form/FieldInput.jsx';
import Button from '../../components/ui/Button.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import Divider from '../../components/ui/Divider.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {MAX_INTERVAL} from '../../domain/recurrenceRules.js';
import {
  listMonthlyModes,
  MAX_REPEAT_COUNT,
  REPEAT_FREQUENCIES,
} from '../../domain/repeatSettings.js';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import {useRepeatFormatter} from './useRepeatFormatter.js';
import WeekdayField from './WeekdayField.jsx';

const DEFAULT_COUNT = 10;
const DEFAULT_MONTH_COUNT = 3;

function createCountSchema(max) {
  const message = {key: 'validation.repeatNumber', values: {max}};
  return number()
    .typeError(message)
    .integer(message)
    .min(1, message)
    .max(max, message)
    .defined(message);
}

const repeatSchema = object({
  interval: createCountSchema(MAX_INTERVAL),
  count: createCountSchema(MAX_REPEAT_COUNT).nullable(),
});

function OptionChips({label, options, value, formatOption, onChange}) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={option}
          label={formatOption(option)}
          background="fill"
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

/** A number inside a phrase, such as "Every 2 weeks". */
function CountField({name, label, prefix, suffix}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.phrase}>
        <Text variant="bodyStrong">{prefix}</Text>
        <FieldInput
          selectTextOnFocus
          name={name}
          label={label}
          variant="bodyStrong"
          inputMode="numeric"
          style={styles.count}
        />
        <Text variant="bodyStrong">{suffix}</Text>
      </View>
      <FieldError name={name} />
    </>
  );
}

function EndFields({startDate}) {
  const styles = useStyles();
  const {values, setValues, setFieldValue} = useFormikContext();
  const defaultsByEnd = {
    never: {count: null, untilDate: null},
    date: {count: null, untilDate: values.untilDate ?? addMonths(startDate, DEFAULT_MONTH_COUNT)},
    count: {count: values.count ?? String(DEFAULT_COUNT), untilDate: null},
  };
  const boundedEnd = values.untilDate ? 'date' : 'count';
  const end = values.untilDate || values.count !== null ? boundedEnd : 'never';
  return (
    <>
      <Text variant="captionStrong">{t('events.repeat.ends')}</Text>
      <OptionChips
        label={t('events.repeat.ends')}
        options={Object.keys(defaultsByEnd)}
        value={end}
        formatOption={option => t(`events.repeat.end.${option}`)}
        onChange={option => setValues({...values, ...defaultsByEnd[option]})}
      />
      {end === 'date' && (
        <View style={styles.phrase}>
          <Text variant="bodyStrong">{t('events.repeat.lastDate')}</Text>
          <DateTimeButton
            mode="date"
            label={t('events.repeat.lastDate')}
            value={values.untilDate}
            minimumDate={startDate}
            onChange={date => setFieldValue('untilDate', date)}
          />
        </View>
      )}
      {end === 'count' && (
        <CountField
          name="count"
          label={t('events.repeat.countLabel')}
          prefix={t('events.repeat.countPrefix')}
          suffix={t('events.repeat.countSuffix', {count: Number(values.count)})}
        />
      )}
    </>
  );
}

/** Edits the repeat `settings` of a series that starts on `startDate`. */
export default function RepeatSheet({settings, startDate, onSubmit}) {
  const {formatMonthlyMode} = useRepeatFormatter(startDate);
  const form = useForm({
    schema: repeatSchema,
    initialValues: {
      ...settings,
      interval: String(settings.interval),
      count: settings.count && String(settings.count),
    },
    onSubmit,
  });
  const {freq, interval, monthlyMode} = form.values;

  return (
    <FormikProvider value={form}>
      <Sheet
        title={t('events.repeat.title')}
        footer={<Button label={t('events.repeat.apply')} onPress={form.submitForm} />}>
        <OptionChips
          label={t('events.repeat.title')}
          options={REPEAT_FREQUENCIES}
          value={freq}
          formatOption={option => t(`events.repeat.frequency.${option}`)}
          onChange={option => form.setFieldValue('freq', option)}
        />
        <CountField
          name="interval"
          label={t('events.repeat.intervalLabel')}
          prefix={t('events.repeat.intervalPrefix')}
          suffix={t(`events.repeat.unit.${freq}`, {count: Number(interval)})}
        />
        {freq === 'WEEKLY' && <WeekdayField startDate={startDate} />}
        {freq === 'MONTHLY' && (
          <OptionChips
            label={t('events.repeat.dayOfMonth')}
            options={listMonthlyModes(startDate)}
            value={monthlyMode}
            formatOption={formatMonthlyMode}
            onChange={option => form.setFieldValue('monthlyMode', option)}
          />
        )}
        <Divider />
        <EndFields startDate={startDate} />
      </Sheet>
    </FormikProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  phrase: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  count: {
    width: 68,
    textAlign: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
