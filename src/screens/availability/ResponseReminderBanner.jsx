import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import {
  getParticipantIdsByAnswer,
  RESPONSE_REMINDER_INTERVAL_MS,
} from '../../../functions/shared/requests.js';
import Banner from '../../components/ui/Banner.jsx';
import {useDateFormatter, useNowMs} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {sendResponseReminder} from '../../services/requests.js';

/** Offers the creator of the open `request` one response reminder a day for its pending participants. */
export default function ResponseReminderBanner({request}) {
  const session = useSession();
  const nowMs = useNowMs();
  const {formatDateTime} = useDateFormatter();
  const {summarizeLabels} = useMemberNames(request.circleId);
  const pendingIds = getParticipantIdsByAnswer(request, 'pending').filter(
    userId => userId !== session.userId,
  );
  const lastReminderMs = request.lastResponseReminderAt ?? 0;

  if (pendingIds.length === 0) {
    return null;
  }
  if (nowMs - lastReminderMs < RESPONSE_REMINDER_INTERVAL_MS) {
    return (
      <Banner
        icon={CheckIcon}
        message={t('availability.reminderSent', {time: formatDateTime(lastReminderMs)})}
      />
    );
  }
  return (
    <Banner
      icon={BellIcon}
      message={t('availability.unanswered', {names: summarizeLabels(pendingIds)})}
      actionLabel={t('availability.sendReminder')}
      onAction={() => sendResponseReminder(session, request)}
    />
  );
}
