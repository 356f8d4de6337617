import {useWindowDimensions} from 'react-native';
import {spacing} from '../../theme.js';

/** Returns the width of one column of a grid in `ListContent`. */
export function useColumnWidth({columnCount, gap}) {
  const {width} = useWindowDimensions();
  return (width - 2 * spacing.lg - gap * (columnCount - 1)) / columnCount;
}
