import type { Cell } from '@school-timetable/timetable';

import type { Tone } from '../../styles/theme';
import type { IconName } from '../Icon';

export type Point = { x: number; y: number };
export type Box = Point & { width: number; height: number };

/** A ground and the words on it. */
export type Look = {
  /** A flat `#rrggbb` ground. */
  color?: string;
  /** A pale ground and its ink, where there is no colour. */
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
};

/** What one cell shows. Lunch and the end of a half day are drawn without being asked for. */
export type CellLook = Look & {
  outline?: 'alert' | 'focus' | 'chosen';
  /** What a screen reader says after the day and period; by default the title and detail. */
  description?: string;
};

export type LookOf = (cell: Cell) => CellLook | undefined;

/** A cell and the periods after it, `length` in all. */
export type Span = Cell & { length: number };

/** A lesson over the grid. Blocks that overlap share the width. */
export type GridBlock = Span & {
  /** One for each of the courses that run together. */
  parts: readonly Look[];
  /** Small, in the top corner. */
  icons?: readonly IconName[];
  isAlert?: boolean;
  description: string;
};

export type MarkKind = 'alert' | 'focus' | 'chosen' | 'changed' | 'faded' | 'blocked' | 'swap' | 'free' | 'costly';

/** Drawn over the blocks, and without redrawing them. */
export type GridMark = Span & {
  kind: MarkKind;
  /** Shown under its sign, where there is room. */
  label?: string;
  /** What a screen reader says before what the cell holds. */
  description?: string;
};

/** `line` multiplies lines and gaps, and `text` type. On paper, words shrink until they are whole. */
export type Scale = { line: number; text: number; isPrinted: boolean };

export const covers = ({ day, period, length }: Span, cell: Cell): boolean =>
  cell.day === day && cell.period >= period && cell.period < period + length;

/** What the week of one class, teacher or room shows. */
export type WeekContent = { blocks: readonly GridBlock[]; lookOf: LookOf };
