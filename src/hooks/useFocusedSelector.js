import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

/** As `useSelector`, but it keeps its last result while another screen is in front, so edits there do not run it. */
export function useFocusedSelector(selector, isEqual) {
  const isFocused = useIsFocused();
  const lastRenderRef = useRef(null);
  const result = useSelector(
    state => (isFocused || !lastRenderRef.current ? selector(state) : lastRenderRef.current.result),
    isEqual,
  );
  useEffect(() => {
    lastRenderRef.current = {result};
  }, [result]);
  return result;
}
