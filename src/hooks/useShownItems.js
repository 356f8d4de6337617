import {useState} from 'react';

const PAGE_SIZE = 10;

/** Limits `items`, a list that is not virtualised, to `initialCount`. `showNextPage` adds `nextPageSize` more. */
export function useShownItems(items, initialCount) {
  const [shownCount, setShownCount] = useState(initialCount);
  const shownItems = items.slice(0, shownCount);
  return {
    shownItems,
    nextPageSize: Math.min(items.length - shownItems.length, PAGE_SIZE),
    showNextPage: () => setShownCount(shownCount + PAGE_SIZE),
  };
}
