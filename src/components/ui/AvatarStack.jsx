import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {formatNameList} from '../../locales/phrases.js';
import {radii, spacing} from '../../theme.js';
import Avatar from './Avatar.jsx';
import Text from './Text.jsx';

const MAX_AVATAR_COUNT = 4;

/** Overlapping avatars of `members`, a list of `{userId, displayName}`. */
export default function AvatarStack({members}) {
  const styles = useStyles();
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  if (members.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={formatNameList(members.map(member => member.displayName))}
      style={styles.stack}>
      {members.slice(0, MAX_AVATAR_COUNT).map(member => (
        <View key={member.userId} style={styles.outline}>
          <Avatar userId={member.userId} name={member.displayName} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="textMuted" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm},
  outline: {
    marginLeft: -spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  hiddenCount: {marginLeft: spacing.xs},
}));
