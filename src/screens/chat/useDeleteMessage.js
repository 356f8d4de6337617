import {useCallback} from 'react';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteMessage} from '../../services/messages.js';

/** Returns a function that asks, then deletes `message` for everyone. Its optional `onConfirm` is called just before. */
export function useDeleteMessage() {
  const session = useSession();
  const {askConfirmation} = useOverlays();

  return useCallback(
    async (message, onConfirm) => {
      const isConfirmed = await askConfirmation({
        title: t(message.mediaKey ? 'chat.deletePhotoTitle' : 'chat.deleteTitle'),
        message: t('chat.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        onConfirm?.();
        deleteMessage(session, message.id);
      }
    },
    [askConfirmation, session],
  );
}
