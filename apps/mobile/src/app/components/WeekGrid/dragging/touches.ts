import type { ReactNode } from 'react';

import type { Point } from '../look';

/** How long a finger rests before it lifts what is under it. Until then, it scrolls. */
export const HOLD_MS = 300;
/** A finger that moves less than this has stayed where it was. */
export const SLOP = 10;

/** Points count from the area's top left corner. */
export type TouchAreaProps = {
  canLift: (point: Point) => boolean;
  onLift: (point: Point) => void;
  onMove: (point: Point) => void;
  onDrop: (isCancelled: boolean) => void;
  onTap: (point: Point) => void;
  /** The children answer their own taps, so `onTap` gets only those that the area took from them. */
  hasButtons?: boolean;
  children: ReactNode;
};
