import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** A section's title. `detail` is text at its end, which `onDetailPress` turns into a button. */
export default function SectionHeader({title, detail, onDetailPress}) {
  const detailText = Boolean(detail) && (
    <Text variant="captionStrong" color={onDetailPress ? 'primary' : 'textMuted'}>
      {detail}
    </Text>
  );
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onDetailPress ? (
        <Touchable style={styles.action} onPress={onDetailPress}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -11,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
