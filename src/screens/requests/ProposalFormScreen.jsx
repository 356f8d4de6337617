import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import Banner from '../../components/ui/Banner.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {sendCounterProposal} from '../../services/requests.js';
import {createReplacementSchema} from './formSchemas.js';
import ProposalFields from './ProposalFields.jsx';

function ProposalForm({navigation, request}) {
  const session = useSession();
  const {timeZone} = useRegion();
  const {formatSpan} = useDateFormatter();
  const {authorId, ...currentProposal} = request.currentProposal;

  const form = useEditorForm({
    schema: createReplacementSchema(currentProposal),
    initialValues: {...currentProposal, timeZone, note: ''},
    onSubmit(proposal) {
      sendCounterProposal(session, request, proposal);
      navigation.popTo('RequestDetail', {requestId: request.id});
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('requests.counterTitle')}
      subtitle={request.title}
      submitLabel={t('requests.counterSend')}>
      <Banner
        icon={ArrowPathIcon}
        message={t('requests.counterHint', {time: formatSpan(currentProposal)})}
      />
      <ProposalFields notePlaceholder={t('requests.counterNotePlaceholder')} />
    </FormScreen>
  );
}

export default function ProposalFormScreen({navigation, route}) {
  const request = useRecord('planRequests', route.params.requestId);
  return request ? (
    <ProposalForm navigation={navigation} request={request} />
  ) : (
    <UnavailableScreen headerTitle={t('requests.request')} />
  );
}
