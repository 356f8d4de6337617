import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {answerRequest} from '../../services/requests.js';
import DeclineSheet from './DeclineSheet.jsx';

/** Returns the press handlers for the three answers to `request`. `onAnswer` receives confirm or decline. */
export function useAnswerActions(request, {onAnswer} = {}) {
  const navigation = useNavigation();
  const session = useSession();
  const {showOverlay} = useOverlays();

  function submitAnswer(answer, reason) {
    answerRequest(session, request, {answer, reason});
    onAnswer?.(answer);
  }

  async function handleDecline() {
    const values = await showOverlay(close => <DeclineSheet request={request} onSubmit={close} />);
    if (values) {
      submitAnswer('decline', values.reason);
    }
  }

  return {
    handleConfirm: () => submitAnswer('confirm'),
    handleCounter: () => navigation.navigate('ProposalForm', {requestId: request.id}),
    handleDecline,
  };
}
