import type { ViewProps } from 'react-native';

import { noteFinger } from './doubleTap';

/** For the root view, which is asked first about every touch, those in a modal included. It claims none. */
export const noteTouch: ViewProps['onStartShouldSetResponderCapture'] = ({ nativeEvent }) => {
  noteFinger({ x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp });
  return false;
};
