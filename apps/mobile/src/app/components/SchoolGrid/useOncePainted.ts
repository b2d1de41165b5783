import { startTransition, useEffect, useState } from 'react';

import { useServices } from '../../stores';

/** Follows `value` a frame late. `useDeferredValue` would start on the second render before the first is on the screen. */
export const useOncePainted = <Value>(value: Value): Value => {
  const { pacer } = useServices();
  const [painted, setPainted] = useState(value);
  useEffect(() => void pacer.afterPaint().then(() => startTransition(() => setPainted(value))), [pacer, value]);
  return painted;
};
