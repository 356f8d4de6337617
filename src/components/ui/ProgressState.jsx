import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';
import EmptyState from './EmptyState.jsx';
import ProgressBar from './ProgressBar.jsx';
import Text from './Text.jsx';

/** Fills a screen during a long task. It takes the props of `EmptyState`, and shows `label` below the bar. */
export default function ProgressState({fraction, label, color, ...emptyStateProps}) {
  return (
    <EmptyState color={color} {...emptyStateProps}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={label} color={color} trackColor="border" />
        <Text variant="captionStrong" color="textMuted" align="center">
          {label}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: spacing.md, paddingTop: spacing.sm},
});
