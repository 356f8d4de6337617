import {useField} from 'formik';
import CakeIcon from 'react-native-heroicons/outline/esm/CakeIcon.js';
import {addMonths} from '../../../functions/shared/dates.js';
import {isAdult} from '../../../functions/shared/accounts.js';
import {dateSchema} from '../../../functions/shared/fieldSchemas.js';
import FieldError from '../../components/form/FieldError.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {useDateTimePicker} from '../../hooks/useDateTimePicker.jsx';
import {t} from '../../locales/i18n.js';

// Without a minimum, Android's picker starts at 1970.
const MINIMUM_BIRTH_DATE = '1900-01-01';
const INITIAL_AGE_YEARS = 30;

export function createBirthDateSchema(today) {
  return dateSchema.test(
    'adult',
    'errors.underage',
    birthDate => !birthDate || isAdult(birthDate, today),
  );
}

export default function BirthDateField() {
  const [field, , {setValue}] = useField('birthDate');
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  const pickDateTime = useDateTimePicker();

  async function handlePress() {
    const birthDate = await pickDateTime({
      title: t('auth.birthDate'),
      mode: 'date',
      variant: 'wheels',
      value: field.value || addMonths(today, -12 * INITIAL_AGE_YEARS),
      minimumDate: MINIMUM_BIRTH_DATE,
      maximumDate: today,
    });
    if (birthDate) {
      setValue(birthDate);
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={CakeIcon}
          title={t('auth.birthDate')}
          value={field.value ? formatDate(field.value, 'dayMonthYear') : t('auth.chooseDate')}
          onPress={handlePress}
        />
      </RowGroup>
      <FieldError name="birthDate" />
    </>
  );
}
