import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import {useSelector} from 'react-redux';
import {getParticipantIds, getRequestState} from '../../../functions/shared/requests.js';
import Banner from '../../components/ui/Banner.jsx';
import {useDateFormatter, useNowMs} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {isAbsentFromPlan, selectConfirmedProposal} from '../../store/requests.js';
import {selectUserId} from '../../store/users.js';
import {REQUEST_STATE_COLORS} from './requestPresentation.js';

function getOutcomeName(request, state, userId) {
  if (state !== 'confirmed') {
    return state;
  }
  if (isAbsentFromPlan(request, userId)) {
    return 'notAttending';
  }
  if (request.attendeeIds.length === 1 && request.attendeeIds[0] === userId) {
    return 'soleAttendee';
  }
  return ['declined', 'expired'].includes(request.lastAction?.type) ? 'unmoved' : 'confirmed';
}

/** Explains how `request` ended, that its plan stands while a new time is decided, or that it does not ask the user. */
export default function RequestStateBanner({request}) {
  const userId = useSelector(selectUserId);
  const {formatSpan} = useDateFormatter();
  const state = getRequestState(request, useNowMs());
  const confirmedProposal = useSelector(storeState => selectConfirmedProposal(storeState, request));

  if (state === 'open' && confirmedProposal) {
    return (
      <Banner
        icon={ArrowPathIcon}
        color="amber"
        message={t('requests.reschedule.hint', {time: formatSpan(confirmedProposal)})}
      />
    );
  }
  if (state === 'open') {
    const isParticipant = getParticipantIds(request).includes(userId);
    return (
      !isParticipant && <Banner icon={InformationCircleIcon} message={t('requests.notInvited')} />
    );
  }
  const outcomeName = getOutcomeName(request, state, userId);
  return (
    <Banner
      icon={outcomeName === 'confirmed' ? CheckCircleIcon : InformationCircleIcon}
      color={REQUEST_STATE_COLORS[outcomeName]}
      message={t(`requests.outcome.${outcomeName}`)}
    />
  );
}
