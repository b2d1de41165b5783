import { startTransition, useEffect, useState } from 'react';

import { useServices } from '../contexts/services';

/**
 * Starts as `first`, and follows `value` once the frame is on the screen, so that a tap is answered before what can wait.
 * `useDeferredValue` would start on the second render before the first is shown.
 */
export const useOncePainted = <Value>(value: Value, first: Value = value): Value => {
  const { pacer } = useServices();
  const [painted, setPainted] = useState(first);
  useEffect(() => void pacer.afterPaint().then(() => startTransition(() => setPainted(value))), [pacer, value]);
  return painted;
};
