import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import type { Box, GridBlock, Look, Scale } from './look';
import { Tile } from './Tile';

/** In points, for one of the courses that share a block. */
const LEAST_WIDTH = { onScreen: 52, onPaper: 44 };
const LEAST_HEIGHT = 14;

/** Print leaves nothing out, and three lines in a low tile would be too small to read. */
const asOneText = ({ title, detail, note, ...ground }: Look): Look => ({
  ...ground,
  detail: [title, detail, note].filter(Boolean).join(' · '),
});

type Share = { look: Look; box: Box; isTurned: boolean };

/** Side by side where there is room. Otherwise they are stacked, unless that would pass for one after another. */
const shareOut = (parts: readonly Look[], box: Box, { line, isPrinted }: Scale, isLong?: boolean): Share[] => {
  const isRoomy =
    parts.length === 1 || box.width / line / parts.length >= LEAST_WIDTH[isPrinted ? 'onPaper' : 'onScreen'];
  const isTurned = !isRoomy && !!isLong && !isPrinted;
  const isAcross = isRoomy || isTurned;
  const room = isTurned ? box.width : box.height;
  const most = isRoomy || isPrinted ? parts.length : Math.max(1, Math.floor(room / LEAST_HEIGHT));
  const shown = isPrinted && !isAcross ? parts.map(asOneText) : parts.slice(0, most);
  const hidden = parts.length - shown.length;
  const [width, height] = isAcross ? [box.width / shown.length, box.height] : [box.width, box.height / shown.length];
  return shown.map((look, i) => ({
    // The count comes first, where no ellipsis can take it.
    look: hidden > 0 && i === most - 1 ? { ...look, title: `(+${hidden}) ${look.title}` } : look,
    box: { x: box.x + (isAcross ? i * width : 0), y: box.y + (isAcross ? 0 : i * height), width, height },
    isTurned,
  }));
};

type Props = Pick<GridBlock, 'parts' | 'icons'> & { box: Box; scale: Scale; time?: string; isLong?: boolean };

const Tiles = ({ parts, icons, box, scale, time, isLong }: Props): ReactElement[] => {
  const inset = scale.line / 2;
  const inner = { x: box.x + inset, y: box.y + inset, width: box.width - scale.line, height: box.height - scale.line };
  const tiles = shareOut(parts, inner, scale, isLong);
  const inCorner = tiles.filter((tile) => tile.box.y === inner.y).length - 1;
  return tiles.map((tile, i) => (
    <Tile
      key={i}
      look={i === tiles.length - 1 ? { ...tile.look, time } : tile.look}
      box={tile.box}
      scale={scale}
      isTurned={tile.isTurned}
      icons={i === inCorner ? icons : undefined}
    />
  ));
};

/** A lesson, or the courses that run together. Compared by value, so an edit redraws only the blocks that it changes. */
export const Block = memo(Tiles, isEqual);
