import { useEffect, useState } from 'react';

/**
 * Those of `items` that may be drawn by now. A few more of the due ones join each frame, from the first, so that no
 * frame is long. An item that is drawn stays for as long as it is listed.
 */
export const useGradually = <Item extends { key: number; isDue: boolean }>(
  items: readonly Item[],
  perFrame: number,
): Item[] => {
  const [drawn, setDrawn] = useState<ReadonlySet<number>>(new Set());
  const kept = items.filter(({ key }) => drawn.has(key));
  const waiting = items.filter(({ key, isDue }) => isDue && !drawn.has(key));
  const isBlank = kept.length === 0;
  useEffect(() => {
    if (waiting.length === 0) return;
    const next = [...kept, ...waiting.slice(0, isBlank ? 2 * perFrame : perFrame)];
    const frame = requestAnimationFrame(() => setDrawn(new Set(next.map(({ key }) => key))));
    return () => cancelAnimationFrame(frame);
  });
  return isBlank ? waiting.slice(0, perFrame) : kept;
};
