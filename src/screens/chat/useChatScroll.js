import {useCallback, useEffect, useRef, useState} from 'react';

const MAX_LATEST_OFFSET = 80;
const SEEK_INTERVAL_MS = 80;
// In an inverted list, 1 is the top of the viewport.
const DIVIDER_VIEW_POSITION = 0.9;
const VISIBLE_CONTENT_POSITION = {minIndexForVisible: 0};

function scrollTowardDivider(list, dividerIndex) {
  if (dividerIndex === -1) {
    list?.scrollToEnd({animated: false});
  } else {
    list?.scrollToIndex({
      index: dividerIndex,
      viewPosition: DIVIDER_VIEW_POSITION,
      animated: false,
    });
  }
}

/**
 * Tracks and controls the position of the inverted list of `rows`, which must receive `listProps`. With `hasNewer`, the
 * rows lack the latest messages until `showLatest` is called.
 */
export function useChatScroll({rows, unreadRange, olderStatus, hasNewer, showLatest}) {
  const listRef = useRef(null);
  const [isAtLatest, setIsAtLatest] = useState(!hasNewer);
  const [topRowIndex, setTopRowIndex] = useState(null);
  const [reachedRange, setReachedRange] = useState(null);
  const [isSeekingDivider, setIsSeekingDivider] = useState(false);

  const dividerIndex = rows.findIndex(row => row.type === 'unreadDivider');
  const isDividerReached = dividerIndex !== -1 && topRowIndex >= dividerIndex;
  const hasUnreadAbove =
    reachedRange !== unreadRange && Boolean(rows[topRowIndex]?.isAfterUnreadDivider);

  const isDividerUnreachable =
    dividerIndex === -1 && !['available', 'loading'].includes(olderStatus);

  useEffect(() => {
    if (isDividerReached) {
      setReachedRange(unreadRange);
      setIsSeekingDivider(false);
    }
  }, [isDividerReached, unreadRange]);

  // A list can only scroll to a row that it has loaded and measured, so a distant divider takes several steps.
  useEffect(() => {
    if (!isSeekingDivider) {
      return undefined;
    }
    const timer = setInterval(() => {
      scrollTowardDivider(listRef.current, dividerIndex);
      if (isDividerUnreachable) {
        setIsSeekingDivider(false);
      }
    }, SEEK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dividerIndex, isDividerUnreachable, isSeekingDivider]);

  const handleViewableItemsChanged = useCallback(
    ({viewableItems}) => setTopRowIndex(viewableItems.at(-1)?.index ?? null),
    [],
  );

  function scrollToOffset(offset) {
    listRef.current?.scrollToOffset({offset, animated: false});
  }

  return {
    isAtLatest,
    hasUnreadAbove,
    scrollToUnread: () => setIsSeekingDivider(true),
    scrollToLatest() {
      showLatest();
      setIsSeekingDivider(false);
      setIsAtLatest(true);
      scrollToOffset(0);
    },
    listProps: {
      ref: listRef,
      // At offset 0 a new row pushes the others up. Anywhere else, the rows being read must stay where they are.
      maintainVisibleContentPosition: isAtLatest ? undefined : VISIBLE_CONTENT_POSITION,
      onScroll: ({nativeEvent}) =>
        setIsAtLatest(!hasNewer && nativeEvent.contentOffset.y <= MAX_LATEST_OFFSET),
      onScrollBeginDrag: () => setIsSeekingDivider(false),
      onScrollToIndexFailed: ({index, averageItemLength}) =>
        scrollToOffset(index * averageItemLength),
      onViewableItemsChanged: handleViewableItemsChanged,
    },
  };
}
