import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import {useColors} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** Sits above the oldest row. `status` is the `olderStatus` of `useMessagePages`. */
export default function OlderMessagesStatus({status, onShowOlder, onRetry}) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {status === 'none' && (
        <InlineMessage icon={LockClosedIcon} style={styles.hint}>
          {t('chat.start')}
        </InlineMessage>
      )}
      {status === 'available' && (
        <Button isCompact variant="plain" label={t('chat.showOlder')} onPress={onShowOlder} />
      )}
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      )}
      {status === 'offline' && <Banner icon={SignalSlashIcon} message={t('chat.olderOffline')} />}
      {status === 'failed' && (
        <Banner
          icon={ExclamationTriangleIcon}
          color="danger"
          message={t('chat.olderFailed')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: spacing.md},
  hint: {justifyContent: 'center'},
});
