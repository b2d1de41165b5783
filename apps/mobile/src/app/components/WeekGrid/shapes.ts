import type { Box } from './look';

export const boxPath = ({ x, y, width, height }: Box, inset = 0): string =>
  `M${x + inset} ${y + inset}h${width - 2 * inset}v${height - 2 * inset}h${2 * inset - width}z`;

/** Diagonals that line up across neighbouring boxes. */
export const hatchPath = ({ x, y, width, height }: Box, step: number): string => {
  let path = '';
  for (let reach = step - ((x + y) % step); reach < width + height; reach += step) {
    const across = Math.min(reach, width);
    const down = Math.min(reach, height);
    path += `M${x + across} ${y + reach - across}L${x + reach - down} ${y + down}`;
  }
  return path;
};

/** The place of a box among its parent's absolute children. */
export const frameOf = ({ x, y, width, height }: Box): Record<'left' | 'top' | 'width' | 'height', number> => ({
  left: x,
  top: y,
  width,
  height,
});
