import { startTransition, useEffect, useState } from 'react';

import { useServices } from '../contexts/services';

/** False until the component is on the screen. What can follow a frame later waits for it, so a tap is answered sooner. */
export const useIsPainted = (): boolean => {
  const { pacer } = useServices();
  const [isPainted, setPainted] = useState(false);
  useEffect(() => void pacer.afterPaint().then(() => startTransition(() => setPainted(true))), [pacer]);
  return isPainted;
};
