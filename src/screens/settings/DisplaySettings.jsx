import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import MoonIcon from 'react-native-heroicons/outline/esm/MoonIcon.js';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import SelectRow from '../../components/form/SelectRow.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {showErrorToast} from '../../components/ui/toasts.js';
import {useAppearance} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {updateProfile} from '../../services/profile.js';
import {selectProfile} from '../../store/users.js';

const APPEARANCES = ['system', 'light', 'dark'];
/** Null follows the region. */
const FIRST_WEEKDAYS = [null, 1, 2, 3, 4, 5, 6, 0];
const REFERENCE_SUNDAY = '2023-01-01';

export default function DisplaySettings() {
  const session = useSession();
  const {appearance, saveAppearance} = useAppearance();
  const {formatDate} = useDateFormatter();
  const weekStartsOn = useSelector(state => selectProfile(state)?.weekStartsOn ?? null);

  const formatFirstWeekday = weekday =>
    weekday === null
      ? t('settings.regionDefault')
      : formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday');

  return (
    <RowGroup>
      <SelectRow
        icon={MoonIcon}
        title={t('settings.appearance')}
        value={appearance}
        values={APPEARANCES}
        formatValue={value => t(`settings.appearances.${value}`)}
        onChange={value => saveAppearance(value).catch(() => showErrorToast(t('errors.unknown')))}
      />
      <SelectRow
        icon={CalendarDaysIcon}
        title={t('settings.firstWeekday')}
        value={weekStartsOn}
        values={FIRST_WEEKDAYS}
        formatValue={formatFirstWeekday}
        onChange={weekday => updateProfile(session, {weekStartsOn: weekday})}
      />
    </RowGroup>
  );
}
