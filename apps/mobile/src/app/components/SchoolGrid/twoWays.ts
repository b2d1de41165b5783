import type { ReactNode, Ref } from 'react';

import type { Point } from '../WeekGrid/look';

export type TwoWayHandle = { scrollTo: (offset: Point) => void };

export type TwoWayProps = {
  ref: Ref<TwoWayHandle>;
  /** The size of the children, and of the headings beside and above them. */
  width: number;
  height: number;
  leftWidth: number;
  topHeight: number;
  corner: ReactNode;
  top: ReactNode;
  left: ReactNode;
  onScroll: (offset: Point) => void;
  children: ReactNode;
};
