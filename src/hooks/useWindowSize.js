import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 660;

/** The width is divided by the font scale, so large text also makes a window narrow. */
export function useIsWindowNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

export function useIsWindowShort() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
