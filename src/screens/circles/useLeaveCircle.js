import {showToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {leaveCircle} from '../../services/circles.js';
import {selectSuccessorName} from './successorName.js';

function getConsequenceText({store, userId}, circle) {
  const successor = selectSuccessorName(store.getState(), circle.id);
  if (!successor) {
    return t('circles.leaveAsLastMessage');
  }
  return circle.ownerId === userId
    ? t('circles.leaveAsOwnerMessage', {successor})
    : t('circles.leaveMessage');
}

/** Returns `confirmLeave(circle)`, which explains the consequences, leaves the circle and calls `onLeft`. */
export function useLeaveCircle({onLeft} = {}) {
  const session = useSession();
  const {askConfirmation} = useOverlays();
  const departure = useServerAction((_, circle) => leaveCircle(session, circle.id), {
    onSuccess(_, circle) {
      showToast(t('circles.left', {name: circle.name}));
      onLeft?.();
    },
  });

  async function confirmLeave(circle) {
    const isConfirmed = await askConfirmation({
      title: t('circles.leaveTitle', {name: circle.name}),
      message: getConsequenceText(session, circle),
      confirmLabel: t('circles.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      departure.mutate(circle);
    }
  }

  return {confirmLeave, isLeaving: departure.isPending};
}
