import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {moveListItem} from '../../services/listItems.js';
import {selectAreItemsLoading, selectItemSections} from '../../store/lists.js';
import {selectLocalValue} from '../../store/localValues.js';
import {spacing} from '../../theme.js';
import ReorderableList from './gestures/ReorderableList.jsx';
import {LIST_ICONS} from './listIcons.js';
import ListItemRow from './ListItemRow.jsx';
import {useItemSheet} from './useItemSheet.jsx';

const DONE_HEADER_ROW = {id: 'section/done'};

/** The open items of `list`, then the done ones. `ref` has `revealNewItems()`, to call while adding items. */
export default function ItemList({ref, list, isReadOnly}) {
  const session = useSession();
  const circle = useRecord('circles', list.circleId);
  const flatListRef = useRef(null);
  const pendingScrollIndexRef = useRef(null);
  const isDoneHiddenKey = `isDoneHidden/${list.id}`;
  const isDoneHidden = useSelector(state => selectLocalValue(state, isDoneHiddenKey));
  const {openItems, doneItems} = useSelector(state => selectItemSections(state, list.id));
  const isLoading = useSelector(state => selectAreItemsLoading(state, list));
  const showItemSheet = useItemSheet();
  const rows = useMemo(
    () =>
      doneItems.length === 0
        ? openItems
        : [...openItems, DONE_HEADER_ROW, ...(isDoneHidden ? [] : doneItems)],
    [doneItems, isDoneHidden, openItems],
  );

  function scrollToPendingIndex() {
    const index = pendingScrollIndexRef.current;
    if (rows[index]) {
      flatListRef.current.scrollToIndex({index, viewPosition: 0.2});
    }
  }

  function clearPendingScroll() {
    pendingScrollIndexRef.current = null;
  }

  // New rows have no layout yet, so this scrolls to the row above them, and again once the content has grown.
  useImperativeHandle(ref, () => ({
    revealNewItems() {
      pendingScrollIndexRef.current = openItems.length - 1;
      scrollToPendingIndex();
    },
  }));

  function handleContentSizeChange() {
    scrollToPendingIndex();
    clearPendingScroll();
  }

  function handleScrollFailure() {
    clearPendingScroll();
    showToast(t('lists.addedAtEnd'));
  }

  function renderRow({item}) {
    if (item === DONE_HEADER_ROW) {
      return (
        <View style={styles.doneHeader}>
          <SectionHeader
            title={t(`lists.doneSection.${list.type}`)}
            detail={isDoneHidden ? t('lists.show', {count: doneItems.length}) : t('lists.hide')}
            onDetailPress={() => session.setLocalValue(isDoneHiddenKey, isDoneHidden ? null : true)}
          />
        </View>
      );
    }
    const sectionItems = item.done ? doneItems : openItems;
    return (
      <ListItemRow
        list={list}
        item={item}
        isFirst={item === sectionItems[0]}
        isLast={item === sectionItems.at(-1)}
        isReadOnly={isReadOnly}
        onOpen={showItemSheet}
      />
    );
  }

  const allDoneBanner = (
    <Banner icon={CheckCircleIcon} color="success" message={t(`lists.allDone.${list.type}`)} />
  );
  const emptyState = (
    <EmptyState
      icon={LIST_ICONS[list.type]}
      color={circle?.color ?? 'teal'}
      title={t('lists.noItemsTitle')}
      message={t(isReadOnly ? 'lists.noItemsReadOnlyMessage' : 'lists.noItemsMessage')}
    />
  );

  return (
    <ReorderableList
      listRef={flatListRef}
      data={rows}
      reorderableCount={isReadOnly ? 0 : openItems.length}
      renderItem={renderRow}
      ListHeaderComponent={openItems.length === 0 && doneItems.length > 0 ? allDoneBanner : null}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
      keyboardDismissMode="interactive"
      onReorder={(itemId, toIndex) => moveListItem(session, list, itemId, toIndex)}
      onContentSizeChange={handleContentSizeChange}
      onScrollBeginDrag={clearPendingScroll}
      onScrollToIndexFailed={handleScrollFailure}
    />
  );
}

const styles = StyleSheet.create({
  doneHeader: {paddingVertical: spacing.md},
});
