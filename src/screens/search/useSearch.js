import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useRegion} from '../../context/clock.jsx';
import {findResults, parseQuery} from '../../domain/search/matching.js';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {selectSearchIndex} from '../../store/search.js';

const DEBOUNCE_MS = 120;

/** Returns the `terms` of `query` and their `results`, as of the last pause in typing. */
export function useSearch(query) {
  const {today} = useRegion();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  // The index is built after the screen's first render, while the keyboard opens.
  const hasRendered = useDeferredValue(true, false);
  const searchIndex = useFocusedSelector(
    state => (hasRendered ? selectSearchIndex(state, today) : null),
    shallowEqual,
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), query === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useMemo(() => {
    const terms = searchIndex ? parseQuery(debouncedQuery) : [];
    return {terms, results: findResults(searchIndex, terms)};
  }, [debouncedQuery, searchIndex]);
}
