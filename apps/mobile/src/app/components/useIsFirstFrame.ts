import { startTransition, useEffect, useState } from 'react';

/** How many rows a list draws in its first frame. */
export const FIRST_ROWS = 4;

/**
 * True until a screen has been shown once. It draws its top meanwhile, so that it answers the tap at once, and the rest
 * follows in slices that a touch can interrupt.
 */
export const useIsFirstFrame = (): boolean => {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsFirst(false)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isFirst;
};
