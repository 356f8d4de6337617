import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ListContent from '../../../components/ui/ListContent.jsx';
import DraggableCell, {RowDragContext} from './DraggableCell.jsx';
import {useRowDrag} from './useRowDrag.js';

/** A `ListContent` whose first `reorderableCount` rows can be held and dragged. It calls `onReorder(rowId, toIndex)`. */
export default function ReorderableList({
  listRef,
  data,
  reorderableCount,
  onReorder,
  ...listProps
}) {
  const viewportRef = useRef(null);
  const rowDrag = useRowDrag({
    rows: data.slice(0, reorderableCount),
    listRef,
    viewportRef,
    onReorder,
  });

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <RowDragContext value={{...rowDrag, reorderableCount}}>
        <ListContent
          ref={listRef}
          data={data}
          CellRendererComponent={DraggableCell}
          ItemSeparatorComponent={null}
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          onScroll={rowDrag.handleScroll}
          {...listProps}
        />
      </RowDragContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
