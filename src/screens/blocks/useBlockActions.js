import {showToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {blockMember, unblockMember} from '../../services/blocks.js';

/** Returns functions that explain the consequences, then block or unblock one member. */
export function useBlockActions({userId, displayName}) {
  const session = useSession();
  const {askConfirmation} = useOverlays();

  async function confirmBlock() {
    const isConfirmed = await askConfirmation({
      title: t('blocks.blockTitle', {name: displayName}),
      message: t('blocks.blockMessage'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMember(session, {userId, displayName});
      showToast(t('blocks.nowBlocked', {name: displayName}));
    }
  }

  async function confirmUnblock() {
    const isConfirmed = await askConfirmation({
      title: t('blocks.unblockTitle', {name: displayName}),
      message: t('blocks.unblockMessage'),
      confirmLabel: t('blocks.unblock'),
    });
    if (isConfirmed) {
      unblockMember(session, userId);
      showToast(t('blocks.nowUnblocked', {name: displayName}));
    }
  }

  return {confirmBlock, confirmUnblock};
}
