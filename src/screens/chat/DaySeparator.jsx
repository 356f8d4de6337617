import {StyleSheet} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {spacing} from '../../theme.js';

export default function DaySeparator({date}) {
  const {formatRelativeDate} = useDateFormatter();
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textMuted"
      align="center"
      style={styles.label}>
      {formatRelativeDate(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
});
