import type { Box, Point } from '../look';

type Size = Pick<Box, 'width' | 'height'>;

/** The part of a grid that is in sight. Points and boxes count from the grid's top left corner. */
export type Viewport = {
  resize: (sizes: { sight: Size; content: Size }, scrollTo: (offset: Point) => void) => void;
  scrolled: (offset: Point) => void;
  inSight: () => Box;
  /** Tells one listener of each scroll, until the function that it gives is called. */
  watch: (onScroll: () => void) => () => void;
  /** Scrolls a box to the middle, unless it is in sight already. */
  reveal: (box: Box) => void;
  /** Scrolls a little if the point is near an edge, and gives where a finger that has not moved then is. */
  nudge: (point: Point) => Point;
};

const EDGE = 28;
const FASTEST_STEP = 14;

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));

const stepAt = (place: number, size: number): number =>
  clamp((place - clamp(place, EDGE, size - EDGE)) / 2, -FASTEST_STEP, FASTEST_STEP);

export const createViewport = (): Viewport => {
  let sight: Size = { width: 0, height: 0 };
  let content = sight;
  let offset: Point = { x: 0, y: 0 };
  let scrollTo: (offset: Point) => void;
  let watcher: (() => void) | null = null;
  const scrollBy = (across: number, down: number): Point => {
    const from = offset;
    offset = {
      x: across ? clamp(Math.round(from.x + across), 0, content.width - sight.width) : from.x,
      y: down ? clamp(Math.round(from.y + down), 0, content.height - sight.height) : from.y,
    };
    const moved = { x: offset.x - from.x, y: offset.y - from.y };
    if (moved.x || moved.y) scrollTo(offset);
    return moved;
  };
  const wayToMiddle = (start: number, length: number, size: number): number =>
    start >= 0 && start + length <= size ? 0 : start + (length - size) / 2;

  return {
    resize: (sizes, scroll) => {
      ({ sight, content } = sizes);
      scrollTo = scroll;
    },
    scrolled: (to) => {
      offset = to;
      watcher?.();
    },
    inSight: () => ({ ...offset, ...sight }),
    watch: (onScroll) => {
      watcher = onScroll;
      return () => void (watcher = null);
    },
    reveal: ({ x, y, width, height }) =>
      void scrollBy(wayToMiddle(x - offset.x, width, sight.width), wayToMiddle(y - offset.y, height, sight.height)),
    nudge: (point) => {
      const moved = scrollBy(stepAt(point.x - offset.x, sight.width), stepAt(point.y - offset.y, sight.height));
      return moved.x || moved.y ? { x: point.x + moved.x, y: point.y + moved.y } : point;
    },
  };
};
