import {StyleSheet, View} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import Button from '../../components/ui/Button.jsx';
import Text from '../../components/ui/Text.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {deleteOwnMessages} from '../../services/messages.js';
import {spacing} from '../../theme.js';

export default function DeleteMessagesSection({circle}) {
  const platform = usePlatform();
  const {askConfirmation} = useOverlays();
  const deletion = useServerAction(session => deleteOwnMessages(session, platform, circle.id), {
    onSuccess: () => showToast(t('sharedItems.messagesDeleted')),
  });

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: t('sharedItems.deleteMessagesTitle', {name: circle.name}),
      message: t('sharedItems.deleteMessagesMessage'),
      confirmLabel: t('sharedItems.deleteMessagesConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <View style={styles.section}>
      <Button
        variant="dangerSecondary"
        icon={ChatBubbleLeftRightIcon}
        label={t('sharedItems.deleteMessages')}
        isBusy={deletion.isPending}
        onPress={handlePress}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('sharedItems.requestsNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, paddingTop: spacing.md},
});
