import ProposalFormScreen from './ProposalFormScreen.jsx';
import RequestDetailScreen from './RequestDetailScreen.jsx';
import RequestFormScreen from './RequestFormScreen.jsx';

export default {
  ProposalForm: ProposalFormScreen,
  RequestDetail: RequestDetailScreen,
  RequestForm: RequestFormScreen,
};
