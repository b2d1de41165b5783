import type { Cell } from '@school-timetable/timetable';

import type { Tone } from '../../styles/theme';
import type { IconName } from '../Icon';

/** What one cell shows. Lunch and the end of a half day are drawn without being asked for. */
export type CellLook = {
  /** A flat block of this `#rrggbb` colour. */
  color?: string;
  /** A pale ground and its ink, for a cell with no block. */
  wash?: Tone;
  /** The words' tone, where it is not the wash's. */
  ink?: Tone;
  title?: string;
  /** The bold second line. */
  detail?: string;
  /** A small third line. */
  note?: string;
  /** Drawn in the middle, above the title. */
  icon?: IconName;
  /** Small icons in the top corner. */
  marks?: readonly IconName[];
  outline?: 'alert' | 'focus' | 'chosen';
  /** Faded and crossed: in its corner if it has a title, else in its middle. */
  isBlocked?: boolean;
  /** Whether it answers to a long press. Elsewhere a slow tap is still a tap. */
  isHoldable?: boolean;
  /** What a screen reader says after the day and period; by default the title and detail. */
  description?: string;
};

export type LookOf = (cell: Cell) => CellLook | undefined;

/** `scale` multiplies text, lines and icons, for drawing at print size. */
export type GridMetrics = { timeWidth: number; columnWidth: number; rowHeight: number; scale: number };
