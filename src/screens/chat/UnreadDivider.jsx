import {View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {getTint, spacing} from '../../theme.js';

export default function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text role="heading" variant="captionStrong" color="amber">
        {t('chat.newMessages')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  line: {flex: 1, height: 1, backgroundColor: getTint(colors.amber, 0.35)},
}));
