import {View} from 'react-native';
import BellSlashIcon from 'react-native-heroicons/outline/esm/BellSlashIcon.js';
import {applyNotificationStyle} from '../../../functions/shared/notifications.js';
import Logo from '../../assets/Logo.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';

/** An example notification as the lock screen shows it under `notificationStyle`. */
export default function LockScreenPreview({notificationStyle}) {
  const styles = useStyles();
  const content = applyNotificationStyle(notificationStyle, {
    title: t('notifications.preview.title'),
    body: t('notifications.preview.body'),
  });

  if (!content) {
    return (
      <View style={[styles.preview, styles.emptyPreview]}>
        <InlineMessage icon={BellSlashIcon} style={styles.emptyMessage}>
          {t('notifications.preview.off')}
        </InlineMessage>
      </View>
    );
  }
  return (
    <View accessible style={styles.preview}>
      <View style={styles.appIcon}>
        <Logo size={26} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{content.title}</Text>
        {Boolean(content.body) && <Text variant="caption">{content.body}</Text>}
      </View>
      <Text variant="caption" color="textMuted">
        {t('notifications.preview.time')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  emptyPreview: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.switchTrack,
    backgroundColor: colors.transparent,
  },
  emptyMessage: {flexShrink: 1},
  appIcon: {padding: 5, borderRadius: 9, backgroundColor: colors.brand},
  text: {flex: 1},
}));
