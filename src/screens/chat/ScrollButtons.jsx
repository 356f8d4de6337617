import ArrowUpIcon from 'react-native-heroicons/outline/esm/ArrowUpIcon.js';
import ChevronDownIcon from 'react-native-heroicons/outline/esm/ChevronDownIcon.js';
import Button from '../../components/ui/Button.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

/** Floats over the list, and leads to the first unread and the latest message. `scroll` is from `useChatScroll`. */
export default function ScrollButtons({scroll, unreadCount}) {
  const styles = useStyles();
  return (
    <>
      {scroll.hasUnreadAbove && (
        <Button
          isCompact
          variant="accent"
          icon={ArrowUpIcon}
          label={t('chat.firstUnread')}
          style={styles.unreadButton}
          onPress={scroll.scrollToUnread}
        />
      )}
      {!scroll.isAtLatest && (
        <IconButton
          icon={ChevronDownIcon}
          label={t('chat.latest')}
          color="text"
          background="card"
          badgeCount={unreadCount}
          style={styles.latestButton}
          onPress={scroll.scrollToLatest}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  unreadButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  latestButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
