import {useSelector} from 'react-redux';
import {
  canConfirmPartially,
  getPlanEventId,
  getRequestState,
} from '../../../functions/shared/requests.js';
import DetailHeader from '../../components/DetailHeader.jsx';
import MapLinkRow, {hasLocation} from '../../components/MapLinkRow.jsx';
import Button from '../../components/ui/Button.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {showToast} from '../../components/ui/toasts.js';
import UnsentStatus from '../../components/UnsentStatus.jsx';
import {useDateFormatter, useNowMs} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {cancelRequest} from '../../services/requests.js';
import {canAnswerRequest, selectRequest} from '../../store/requests.js';
import ResponseReminderBanner from '../availability/ResponseReminderBanner.jsx';
import SavedReminderRow from '../events/SavedReminderRow.jsx';
import AnswerFooter from './AnswerFooter.jsx';
import AnswerList from './AnswerList.jsx';
import DeclineReasons from './DeclineReasons.jsx';
import PartialConfirmationBanner from './PartialConfirmationBanner.jsx';
import PlanActions from './PlanActions.jsx';
import ProposalHistory from './ProposalHistory.jsx';
import RequestStateBanner from './RequestStateBanner.jsx';
import SuggestAgainFooter from './SuggestAgainFooter.jsx';

export default function RequestDetailScreen({navigation, route}) {
  const {requestId} = route.params;
  const session = useSession();
  const nowMs = useNowMs();
  const {formatSpan} = useDateFormatter();
  const {askConfirmation} = useOverlays();
  const request = useSelector(state => selectRequest(state, requestId, nowMs));
  const ownEvent = useRecord('events', getPlanEventId(requestId, session.userId));
  const circle = useRecord('circles', request?.circleId);
  const {getName} = useMemberNames(request?.circleId);

  if (!request || !circle) {
    return <UnavailableScreen headerTitle={t('requests.request')} />;
  }
  const proposal = request.currentProposal;
  const state = getRequestState(request, nowMs);
  const isCreator = request.creatorId === session.userId;
  const isPlan = Boolean(request.confirmedProposalId) && state !== 'cancelled';
  const canManage = isCreator && state === 'open' && !isPlan;
  const creatorText = isCreator
    ? t('requests.askedByYou')
    : t('requests.askedBy', {name: getName(request.creatorId)});

  async function handleCancel() {
    const isConfirmed = await askConfirmation({
      title: t('requests.cancelTitle'),
      message: t('requests.cancelMessage'),
      confirmLabel: t('requests.cancel'),
      cancelLabel: t('requests.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelRequest(session, request);
      showToast(t('requests.cancelled'));
    }
  }

  // The plan's event is about to be deleted, so Back must not lead to its screen.
  function handleLeavePlan() {
    if (navigation.getState().routes.at(-2).name === 'EventDetail') {
      navigation.pop(2);
    }
  }

  return (
    <Screen>
      <DetailHeader
        caption={`${circle.name} · ${creatorText}`}
        title={request.title}
        timeText={formatSpan(proposal)}
        place={proposal.place}
      />
      <ScrollContent>
        <UnsentStatus record={request} />
        <RequestStateBanner request={request} />
        <AnswerList request={request} />
        {isCreator && state === 'open' && <ResponseReminderBanner request={request} />}
        {canManage && canConfirmPartially(request) && (
          <PartialConfirmationBanner request={request} />
        )}
        <DeclineReasons request={request} />
        {isPlan && ownEvent && (
          <RowGroup>
            <SavedReminderRow event={ownEvent} />
          </RowGroup>
        )}
        <ProposalHistory request={request} />
        {hasLocation(proposal) && (
          <RowGroup>
            <MapLinkRow location={proposal} />
          </RowGroup>
        )}
        {isPlan && <PlanActions requestId={requestId} onLeave={handleLeavePlan} />}
        {canManage && (
          <Button variant="dangerPlain" label={t('requests.cancel')} onPress={handleCancel} />
        )}
      </ScrollContent>
      {canAnswerRequest(request, session.userId, nowMs) && <AnswerFooter request={request} />}
      {(state === 'declined' || state === 'expired') && <SuggestAgainFooter request={request} />}
    </Screen>
  );
}
