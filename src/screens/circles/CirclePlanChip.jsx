import CalendarSolidIcon from 'react-native-heroicons/solid/esm/CalendarIcon.js';
import PaperAirplaneSolidIcon from 'react-native-heroicons/solid/esm/PaperAirplaneIcon.js';
import {useSelector} from 'react-redux';
import Chip from '../../components/ui/Chip.jsx';
import {useDateFormatter, useNowMs} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {isAwaitingAnswer, selectGroupedRequests} from '../../store/requests.js';
import {selectUserId} from '../../store/users.js';

/** Summarises a circle's plans: those that await the user's answer, or else their next one, or else open ones. */
export default function CirclePlanChip({circle}) {
  const nowMs = useNowMs();
  const userId = useSelector(selectUserId);
  const {formatDateTime, formatRelativeDate} = useDateFormatter();
  const {open, upcoming} = useSelector(state => selectGroupedRequests(state, circle.id, nowMs));
  const unansweredCount = open.filter(request => isAwaitingAnswer(request, userId, nowMs)).length;
  const nextPlan = upcoming.find(({attendeeIds}) => attendeeIds.includes(userId));

  if (unansweredCount > 0) {
    return (
      <Chip
        icon={PaperAirplaneSolidIcon}
        color="amber"
        label={t('circles.toAnswer', {count: unansweredCount})}
      />
    );
  }
  if (nextPlan) {
    const {allDay, start} = nextPlan.currentProposal;
    const startText = allDay ? formatRelativeDate(start) : formatDateTime(start);
    return (
      <Chip
        icon={CalendarSolidIcon}
        color={circle.color}
        label={`${nextPlan.title} · ${startText}`}
      />
    );
  }
  if (open.length > 0) {
    return (
      <Chip icon={PaperAirplaneSolidIcon} label={t('circles.openPlans', {count: open.length})} />
    );
  }
  return (
    <Chip
      icon={CalendarSolidIcon}
      label={t(upcoming.length > 0 ? 'circles.noOwnPlans' : 'circles.noPlans')}
    />
  );
}
