import {countDaysBetween} from '../../../functions/shared/dates.js';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';

const RELATIVE_DUE_KEYS = {'-1': 'lists.dueYesterday', 0: 'lists.dueToday', 1: 'lists.dueTomorrow'};

export default function DueDateText({dueAt, suffix}) {
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  const dayCount = countDaysBetween(today, dueAt);
  const isOverdue = dayCount < 0;
  const key = RELATIVE_DUE_KEYS[dayCount] ?? (isOverdue ? 'lists.overdueSince' : 'lists.dueOn');
  const date = dayCount > 0 && dayCount < 7 ? formatDate(dueAt, 'weekday') : formatDate(dueAt);

  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      <Text variant="caption" color={isOverdue ? 'danger' : 'textMuted'}>
        {t(key, {date})}
      </Text>
      {suffix && ` · ${suffix}`}
    </Text>
  );
}
