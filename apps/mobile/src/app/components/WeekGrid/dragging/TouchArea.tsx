import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { HOLD_MS, SLOP, type TouchAreaProps } from './touches';

/** A rest and then a drag. Once it has begun, it takes the touch from the scroll view and from the buttons inside. */
export const TouchArea = (props: TouchAreaProps): ReactElement => {
  const { canLift, onLift, onMove, onDrop, onTap, hasButtons, children } = props;
  const isLifted = useRef(false);
  const drag = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate: ({ x, y }) => {
      isLifted.current = canLift({ x, y });
      if (isLifted.current) onLift({ x, y });
    },
    onUpdate: ({ x, y }) => {
      if (isLifted.current) onMove({ x, y });
    },
    onDeactivate: ({ x, y, translationX, translationY, canceled }) => {
      if (isLifted.current) onDrop(canceled);
      // Where there is nothing to lift, a slow tap is still a tap.
      else if (!canceled && Math.hypot(translationX, translationY) < SLOP) onTap({ x, y });
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    enabled: !hasButtons,
    maxDistance: SLOP,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
};
