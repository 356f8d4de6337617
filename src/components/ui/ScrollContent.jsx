import {ScrollView, StyleSheet} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {spacing} from '../../theme.js';

/** The padded, scrolling body of a screen with a bounded number of children. */
export default function ScrollContent({contentContainerStyle, ...scrollViewProps}) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});
