import { PALETTE } from './palette';

const luminanceOf = (hex: string): number =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);

/** The WCAG contrast ratio of two `#rrggbb` colours. */
export const contrastOf = (a: string, b: string): number => {
  const ratio = (luminanceOf(a) + 0.05) / (luminanceOf(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

/** White where it reaches 4.5:1, else black, which then always does. */
export const inkOn = (fill: string): string => (contrastOf(fill, PALETTE.white) >= 4.5 ? PALETTE.white : PALETTE.black);

/** A quarter of the colour on white. Black words read on any such tint, in greyscale too, and it spares the toner. */
export const paleForPaper = (color: string): string =>
  color.replace(/[\da-f]{2}/gi, (channel) => Math.round(255 - (255 - parseInt(channel, 16)) / 4).toString(16));
