import {FlatList, StyleSheet, View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {spacing} from '../../theme.js';

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** The padded, virtualised body of a screen. It takes FlatList's props; items are keyed by `id`. */
export default function ListContent({contentContainerStyle, ...listProps}) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  separator: {height: spacing.md},
});
