import { useEffect, useState } from 'react';

/** The wanted items that may be drawn by now: a few more each frame, from the first, so that no frame is long. */
export const useGradually = <Item extends { key: string }>(wanted: readonly Item[], perFrame: number): Item[] => {
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const missing = wanted.filter(({ key }) => !drawn.has(key));
  const waiting = new Set(missing.slice(perFrame));
  const ready = wanted.filter((item) => !waiting.has(item));
  useEffect(() => {
    if (missing.length === 0) return;
    const frame = requestAnimationFrame(() => setDrawn(new Set(ready.map(({ key }) => key))));
    return () => cancelAnimationFrame(frame);
  });
  return ready;
};
