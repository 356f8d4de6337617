import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import LinkIcon from 'react-native-heroicons/outline/esm/LinkIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {showToast} from '../../components/ui/toasts.js';
import {useDateFormatter} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {splitTextByLinks} from '../../domain/textLinks.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useOpenLink} from '../../hooks/useOpenLink.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {useDeleteMessage} from './useDeleteMessage.js';

/** Returns `showMessageMenu(message)`. The menu repeats the links, which a screen reader cannot reach in a bubble. */
export function useMessageMenu(circleId) {
  const session = useSession();
  const navigation = useNavigation();
  const {clipboard} = usePlatform();
  const {formatDateTime} = useDateFormatter();
  const {getName} = useMemberNames(circleId);
  const {showMenu} = useOverlays();
  const confirmDeletion = useDeleteMessage();
  const openLink = useOpenLink();

  return useCallback(
    message => {
      const isOwn = message.senderId === session.userId;
      const links = splitTextByLinks(message.text ?? '').filter(segment => segment.url);

      async function handleCopy() {
        await clipboard.copyText(message.text);
        showToast(t('chat.copied'));
      }

      return showMenu({
        title: isOwn ? t('chat.ownMessage') : getName(message.senderId),
        subtitle: message.isUnsent ? t('chat.unsent') : formatDateTime(message.sentAt),
        options: [
          message.text && {label: t('chat.copy'), icon: DocumentDuplicateIcon, onPress: handleCopy},
          message.mediaKey && {
            label: t('chat.viewPhoto'),
            icon: PhotoIcon,
            onPress: () =>
              navigation.navigate('ImageViewer', {collection: 'messages', id: message.id}),
          },
          ...links.map(({text, url}) => ({
            label: t('chat.openLink'),
            subtitle: text,
            icon: LinkIcon,
            onPress: () => openLink(url),
          })),
          isOwn && {
            label: t('chat.delete'),
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => confirmDeletion(message),
          },
        ],
      });
    },
    [clipboard, confirmDeletion, formatDateTime, getName, navigation, openLink, session, showMenu],
  );
}
