import { useEffect, useState } from 'react';

/** The wanted items that may be drawn by now: a few more each frame, from the first, so that no frame is long. */
export const useGradually = <Item extends { key: string }>(wanted: readonly Item[], perFrame: number): Item[] => {
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const kept = wanted.filter(({ key }) => drawn.has(key));
  const ready = kept.length > 0 ? kept : wanted.slice(0, perFrame);
  useEffect(() => {
    if (kept.length === wanted.length) return;
    const next = [...ready, ...wanted.filter((item) => !ready.includes(item)).slice(0, perFrame)];
    const frame = requestAnimationFrame(() => setDrawn(new Set(next.map(({ key }) => key))));
    return () => cancelAnimationFrame(frame);
  });
  return ready;
};
