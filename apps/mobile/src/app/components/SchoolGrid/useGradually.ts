import { useEffect, useState } from 'react';

const BATCH = { first: 5, least: 3, most: 12 };
/** A frame that came this soon after the last one was not late. */
const PROMPT_MS = 18;

type Progress = { keys: ReadonlySet<number>; batch: number; at: number };

/**
 * Those of `items` that may be drawn by now. A few more of the due ones join each frame, from the first, and more at a
 * time on a device that keeps up. An item that is drawn stays for as long as it is listed.
 */
export const useGradually = <Item extends { key: number; isDue: boolean }>(items: readonly Item[]): Item[] => {
  const [last, setLast] = useState<Progress>({ keys: new Set(), batch: BATCH.least, at: 0 });
  const kept = items.filter(({ key }) => last.keys.has(key));
  const due = items.filter(({ key, isDue }) => isDue && !last.keys.has(key));
  const drawn = kept.length > 0 ? kept : due.slice(0, BATCH.first);
  useEffect(() => {
    if (due.length === 0) return;
    const frame = requestAnimationFrame((at) => {
      const batch = at - last.at < PROMPT_MS ? Math.min(BATCH.most, last.batch + 1) : BATCH.least;
      const joining = due.filter((item) => !drawn.includes(item)).slice(0, batch);
      setLast({ keys: new Set([...drawn, ...joining].map(({ key }) => key)), batch, at });
    });
    return () => cancelAnimationFrame(frame);
  });
  return drawn;
};
