import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {answerRequest} from '../../services/requests.js';
import DeclineSheet from './DeclineSheet.jsx';

/** Returns the press handlers for the three answers to `request`. */
export function useAnswerActions(request) {
  const navigation = useNavigation();
  const session = useSession();
  const {showOverlay} = useOverlays();

  async function handleDecline() {
    const values = await showOverlay(close => <DeclineSheet request={request} onSubmit={close} />);
    if (values) {
      answerRequest(session, request, {answer: 'decline', reason: values.reason});
    }
  }

  return {
    handleConfirm: () => answerRequest(session, request, {answer: 'confirm'}),
    handleCounter: () => navigation.navigate('ProposalForm', {requestId: request.id}),
    handleDecline,
  };
}
