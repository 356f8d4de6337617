import pick from 'lodash/pick.js';
import {useMemo} from 'react';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import {useSelector} from 'react-redux';
import {getParticipantIds, proposalFields} from '../../../functions/shared/requests.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import Banner from '../../components/ui/Banner.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {proposeNewTime, sendCounterProposal} from '../../services/requests.js';
import {selectConfirmedProposal, selectRequest} from '../../store/requests.js';
import SuggestedTimes from '../availability/SuggestedTimes.jsx';
import ConflictStatus from './ConflictStatus.jsx';
import {createReplacementSchema} from './formSchemas.js';
import ProposalFields from './ProposalFields.jsx';

function getProposalKind(request, userId) {
  if (request.confirmedProposalId) {
    return 'reschedule';
  }
  return request.currentProposal.authorId === userId ? 'revision' : 'counter';
}

function ProposalForm({navigation, request}) {
  const session = useSession();
  const {timeZone} = useRegion();
  const {formatSpan} = useDateFormatter();
  const currentProposal = pick(request.currentProposal, Object.keys(proposalFields));
  const kind = getProposalKind(request, session.userId);
  const isPlan = kind === 'reschedule';
  const participantIds = useMemo(
    () => (isPlan ? request.attendeeIds : getParticipantIds(request)),
    [isPlan, request],
  );
  const confirmedProposal = useSelector(state => selectConfirmedProposal(state, request));

  function showRequestDetail() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === 'RequestDetail' && previousRoute.params.requestId === request.id) {
      navigation.goBack();
    } else {
      navigation.replace('RequestDetail', {requestId: request.id});
    }
  }

  const form = useEditorForm({
    schema: createReplacementSchema(currentProposal),
    initialValues: {...currentProposal, timeZone},
    onSubmit(proposal) {
      if (request.state === 'confirmed') {
        proposeNewTime(session, request, proposal);
      } else {
        sendCounterProposal(session, request, proposal);
      }
      showRequestDetail();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`requests.proposalForm.${kind}.title`)}
      subtitle={request.title}
      status={<ConflictStatus proposal={form.values} requestId={request.id} />}
      submitLabel={t(`requests.proposalForm.${kind}.send`)}>
      <Banner
        icon={ArrowPathIcon}
        message={t(isPlan ? 'requests.reschedule.hint' : 'requests.counterHint', {
          time: formatSpan(confirmedProposal ?? currentProposal),
        })}
      />
      <SuggestedTimes
        circleId={request.circleId}
        participantIds={participantIds}
        excludedSpan={request.currentProposal}
      />
      <ProposalFields />
      <InlineMessage icon={CalendarIcon}>{t('requests.noteHint')}</InlineMessage>
    </FormScreen>
  );
}

export default function ProposalFormScreen({navigation, route}) {
  const nowMs = useNowMs();
  const request = useSelector(state => selectRequest(state, route.params.requestId, nowMs));
  return request ? (
    <ProposalForm navigation={navigation} request={request} />
  ) : (
    <UnavailableScreen headerTitle={t('requests.request')} />
  );
}
