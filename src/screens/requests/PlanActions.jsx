import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import UserMinusIcon from 'react-native-heroicons/outline/esm/UserMinusIcon.js';
import XCircleIcon from 'react-native-heroicons/outline/esm/XCircleIcon.js';
import {useSelector} from 'react-redux';
import {getPlanEventId} from '../../../functions/shared/requests.js';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {useNowMs} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {cancelRequest, withdrawFromPlan} from '../../services/requests.js';
import {selectRequest} from '../../store/requests.js';

/** What the user can do about the confirmed plan `requestId`. `onLeave` is called when it leaves their calendar. */
export default function PlanActions({requestId, onLeave}) {
  const navigation = useNavigation();
  const session = useSession();
  const nowMs = useNowMs();
  const {askConfirmation} = useOverlays();
  // A blocked creator's request is hidden, and the user can still withdraw through their own event.
  const request = useSelector(state => selectRequest(state, requestId, nowMs));
  const ownEvent = useRecord('events', getPlanEventId(requestId, session.userId));
  const isAttendee = request ? request.attendeeIds.includes(session.userId) : Boolean(ownEvent);
  const isCreator = request?.creatorId === session.userId;

  async function runAfterConfirmation(actionName, action) {
    const isConfirmed = await askConfirmation({
      title: t(`requests.${actionName}.title`),
      message: t(`requests.${actionName}.message`),
      confirmLabel: t(`requests.${actionName}.label`),
      cancelLabel: t('requests.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onLeave?.();
      action();
      showToast(t(`requests.${actionName}.done`));
    }
  }

  function handleWithdraw() {
    const plan = request ?? {id: requestId, circleId: ownEvent.circleId, attendeeIds: []};
    runAfterConfirmation('withdraw', () => withdrawFromPlan(session, plan));
  }

  if (!isAttendee && !isCreator) {
    return null;
  }
  return (
    <RowGroup>
      {isAttendee && request?.state === 'confirmed' && (
        <Row
          icon={ClockIcon}
          title={t('requests.proposalForm.reschedule.title')}
          onPress={() => navigation.navigate('ProposalForm', {requestId})}
        />
      )}
      {isAttendee && (
        <Row
          icon={UserMinusIcon}
          color="danger"
          title={t('requests.withdraw.label')}
          trailing={null}
          onPress={handleWithdraw}
        />
      )}
      {isCreator && (
        <Row
          icon={XCircleIcon}
          color="danger"
          title={t('requests.cancelPlan.label')}
          trailing={null}
          onPress={() => runAfterConfirmation('cancelPlan', () => cancelRequest(session, request))}
        />
      )}
    </RowGroup>
  );
}
