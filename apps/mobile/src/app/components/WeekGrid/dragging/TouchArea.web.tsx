import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { Point } from '../look';
import { HOLD_MS, SLOP, type TouchAreaProps } from './touches';

const MOUSE_SLOP = 5;

const listen = (area: HTMLElement, latest: () => TouchAreaProps): (() => void) => {
  let press: { start: Point; isMouse: boolean; timer?: number } | null = null;
  let isLifted = false;
  const pointOf = ({ clientX, clientY }: MouseEvent): Point => {
    const { left, top } = area.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  };
  const lift = (): void => {
    isLifted = true;
    latest().onLift(press!.start);
  };
  const end = (isCancelled: boolean): void => {
    if (press && isLifted) latest().onDrop(isCancelled);
    window.clearTimeout(press?.timer);
    press = null;
  };

  const down = (event: PointerEvent): void => {
    end(true);
    isLifted = false;
    const start = pointOf(event);
    if (event.button !== 0 || !event.isPrimary || !latest().canLift(start)) return;
    const isMouse = event.pointerType === 'mouse';
    press = { start, isMouse, timer: isMouse ? undefined : window.setTimeout(lift, HOLD_MS) };
  };
  const move = (event: PointerEvent): void => {
    if (!press) return;
    const point = pointOf(event);
    const distance = Math.hypot(point.x - press.start.x, point.y - press.start.y);
    if (!isLifted && press.isMouse && distance > MOUSE_SLOP) lift();
    if (isLifted) latest().onMove(point);
    else if (distance > SLOP) end(true);
  };
  const click = (event: MouseEvent): void => {
    // The click that ends a drag is no tap. One from the keyboard has no detail.
    if (isLifted && event.detail > 0) event.stopPropagation();
    else if (!latest().hasButtons) latest().onTap(pointOf(event));
  };

  const listening = new AbortController();
  const { signal } = listening;
  area.addEventListener('pointerdown', down, { signal });
  area.addEventListener('click', click, { signal, capture: true });
  area.addEventListener('touchmove', (event) => press && isLifted && event.preventDefault(), {
    signal,
    passive: false,
  });
  area.addEventListener('contextmenu', (event) => press && event.preventDefault(), { signal });
  window.addEventListener('pointermove', move, { signal });
  window.addEventListener('pointerup', () => end(false), { signal });
  window.addEventListener('pointercancel', () => end(true), { signal });
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && end(true), { signal });
  return () => {
    listening.abort();
    window.clearTimeout(press?.timer);
  };
};

/**
 * A mouse drags at once, and a finger after a rest. Gesture Handler cannot do this in a browser, where it has to forbid
 * scrolling before the touch begins.
 */
export const TouchArea = (props: TouchAreaProps): ReactElement => {
  const area = useRef<HTMLDivElement>(null);
  const latest = useEffectEvent(() => props);
  useEffect(() => listen(area.current!, () => latest()), []);
  return (
    <div ref={area} style={{ position: 'relative', userSelect: 'none', WebkitUserSelect: 'none', cursor: 'pointer' }}>
      {props.children}
    </div>
  );
};
