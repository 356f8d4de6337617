import pick from 'lodash-es/pick.js';
import {useMemo} from 'react';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import {useSelector} from 'react-redux';
import {getParticipantIds, proposalFields} from '../../../functions/shared/requests.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import Banner from '../../components/ui/Banner.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {proposeNewTime, sendCounterProposal} from '../../services/requests.js';
import {selectConfirmedProposal, selectRequest} from '../../store/requests.js';
import SuggestedTimes from '../availability/SuggestedTimes.jsx';
import {createReplacementSchema} from './formSchemas.js';
import ProposalFields from './ProposalFields.jsx';

function ProposalForm({navigation, request}) {
  const session = useSession();
  const {timeZone} = useRegion();
  const {formatSpan} = useDateFormatter();
  const currentProposal = pick(request.currentProposal, Object.keys(proposalFields));
  const isPlan = Boolean(request.confirmedProposalId);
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
    // A plan's note is also its events' note, which an empty one would erase.
    initialValues: {...currentProposal, timeZone, note: isPlan ? currentProposal.note : ''},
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
      title={t(isPlan ? 'requests.reschedule.title' : 'requests.counterTitle')}
      subtitle={request.title}
      submitLabel={t(isPlan ? 'requests.reschedule.send' : 'requests.counterSend')}>
      <Banner
        icon={ArrowPathIcon}
        message={t(isPlan ? 'requests.reschedule.hint' : 'requests.counterHint', {
          time: formatSpan(confirmedProposal ?? currentProposal),
        })}
      />
      <SuggestedTimes
        circleId={request.circleId}
        participantIds={participantIds}
        excludedStart={currentProposal.start}
      />
      <ProposalFields notePlaceholder={t('requests.counterNotePlaceholder')} />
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
