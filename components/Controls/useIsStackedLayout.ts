import {useWindowDimensions} from 'react-native';

/** Window width, at normal text size, that two texts need to share a row. */
const MIN_INLINE_WIDTH = 270;

/** Returns whether the text size is so large for the window that a row's parts must stack. */
export function useIsStackedLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
