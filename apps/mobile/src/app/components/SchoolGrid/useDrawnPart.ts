import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Viewport } from '../WeekGrid/dragging/createViewport';
import type { Box } from '../WeekGrid/look';
import { drawMore, type DrawnPart, type Extent, NOTHING_DRAWN } from './drawnPart';

const STRIPS = { first: 5, scrolling: 2, least: 3, most: 12 };
/** A frame that came this soon after the last one was not late. */
const PROMPT_MS = 18;

/**
 * Follows the viewport by a few strips a frame, and by more at a time on a device that keeps up. It begins again when the
 * grid has another `subject`.
 */
export const useDrawnPart = (
  viewport: Viewport,
  extent: Extent,
  size: Pick<Box, 'width' | 'height'>,
  subject: string,
): DrawnPart => {
  const begin = (): DrawnPart => drawMore(NOTHING_DRAWN, extent, { ...viewport.inSight(), ...size }, STRIPS.first);
  const [drawn, setDrawn] = useState(begin);
  const [drawnSubject, setDrawnSubject] = useState(subject);
  if (subject !== drawnSubject) {
    setDrawnSubject(subject);
    setDrawn(begin());
  }

  const last = useRef({ at: 0, count: 0, x: 0, y: 0 });
  const step = useEffectEvent((at: number): void => {
    const sight = viewport.inSight();
    const { x, y } = sight;
    const least = x === last.current.x && y === last.current.y ? STRIPS.least : STRIPS.scrolling;
    const count = at - last.current.at < PROMPT_MS ? Math.min(STRIPS.most, last.current.count + 1) : least;
    const next = drawMore(drawn, extent, sight, count);
    last.current = { at: next === drawn ? 0 : at, count, x, y };
    if (next !== drawn) setDrawn(next);
  });
  useEffect(() => {
    let frame = 0;
    const stepSoon = (): void => {
      if (frame) return;
      frame = requestAnimationFrame((at) => {
        frame = 0;
        step(at);
      });
    };
    stepSoon();
    const stopWatching = viewport.watch(stepSoon);
    return () => {
      stopWatching();
      cancelAnimationFrame(frame);
    };
  });
  return drawn;
};
