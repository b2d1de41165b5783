import type { ReactElement } from 'react';

import { type Theme, useTheme } from '../../styles/theme';
import type { Box, MarkKind } from './look';
import { type Paint, Paths } from './Paths';
import { boxPath } from './shapes';

export type PlacedMark = { kind: MarkKind; box: Box };

type Stroke = { kinds: MarkKind[]; shape: (box: Box) => string; paint: (theme: Theme) => Paint };

const outline = (box: Box): string => boxPath(box, 1.5);
const drawn = (stroke: string, strokeWidth: number): Paint => ({ fill: 'none', stroke, strokeWidth });
/** A sign is drawn from the top left of a square of 14 in the top left corner, where blocks have no icons. */
const sign =
  (strokes: string): Stroke['shape'] =>
  ({ x, y }) =>
    `M${x + 1} ${y + 1}${strokes}`;

/** From the bottom up. Signs say the same as the colours. */
const STROKES: Stroke[] = [
  { kinds: ['faded', 'blocked'], shape: boxPath, paint: ({ page }) => ({ fill: page, opacity: 0.6 }) },
  { kinds: ['free'], shape: (box) => boxPath(box, 0.5), paint: ({ wash }) => ({ fill: wash.accent }) },
  { kinds: ['costly'], shape: (box) => boxPath(box, 0.5), paint: ({ wash }) => ({ fill: wash.warning }) },
  { kinds: ['swap'], shape: sign('h15v15h-15z'), paint: ({ page }) => ({ fill: page }) },
  { kinds: ['blocked'], shape: sign('m4 4l6 6m0 -6l-6 6'), paint: ({ ink }) => drawn(ink.muted, 1.4) },
  {
    kinds: ['swap'],
    shape: sign('m5 2l-2.5 2.5l2.5 2.5m-2.5 -2.5h9m-2 3l2.5 2.5l-2.5 2.5m2.5 -2.5h-9'),
    paint: ({ ink }) => drawn(ink.plain, 1.3),
  },
  { kinds: ['free'], shape: sign('m4 9l3 3l6 -7'), paint: ({ ink }) => drawn(ink.accent, 1.6) },
  { kinds: ['costly'], shape: sign('m7 4v5.5m0 1.5v1.6'), paint: ({ ink }) => drawn(ink.warning, 1.6) },
  { kinds: ['free', 'focus'], shape: outline, paint: ({ line }) => drawn(line.focus, 2) },
  { kinds: ['alert'], shape: outline, paint: ({ line }) => drawn(line.alert, 2) },
  { kinds: ['changed'], shape: (box) => boxPath(box, 1), paint: ({ ink }) => drawn(ink.plain, 1.5) },
  { kinds: ['chosen'], shape: (box) => boxPath(box, 3), paint: ({ page }) => drawn(page, 1.5) },
  { kinds: ['chosen'], shape: (box) => boxPath(box, 1.25), paint: ({ ink }) => drawn(ink.plain, 2.5) },
];

type Props = { marks: readonly PlacedMark[]; width: number; height: number };

/** Verdicts and outlines. Each stroke is one path, however many cells have it. */
export const Marks = ({ marks, width, height }: Props): ReactElement | null => {
  const theme = useTheme();
  if (marks.length === 0) return null;
  const paths = STROKES.map(({ kinds, shape, paint }) => ({
    d: marks.reduce((drawing, { kind, box }) => drawing + (kinds.includes(kind) ? shape(box) : ''), ''),
    ...paint(theme),
  }));
  return <Paths width={width} height={height} paths={paths} />;
};
