import { createContext, useContext } from 'react';

import { PALETTE } from './palette';

/** What a text or an icon says about itself. Each tone reaches 4.5:1 on the page and on its own wash. */
export type Tone = 'plain' | 'muted' | 'accent' | 'warning' | 'danger';

export type Theme = {
  isDark: boolean;
  page: string;
  /** Laid over a control while it is pressed. */
  pressed: string;
  scrim: string;
  ink: Record<Tone, string>;
  wash: Record<Tone, string>;
  line: { hairline: string; strong: string; focus: string; alert: string };
  mainAction: { fill: string; ink: string };
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  page: PALETTE.white,
  pressed: PALETTE.grey100,
  scrim: PALETTE.black,
  ink: {
    plain: PALETTE.black,
    muted: PALETTE.grey600,
    accent: PALETTE.tealDeep,
    warning: PALETTE.amberDeep,
    danger: PALETTE.redDeep,
  },
  wash: {
    plain: PALETTE.grey50,
    muted: PALETTE.grey50,
    accent: PALETTE.tealWash,
    warning: PALETTE.amberWash,
    danger: PALETTE.redWash,
  },
  line: { hairline: PALETTE.grey100, strong: PALETTE.grey300, focus: PALETTE.tealMid, alert: PALETTE.red },
  mainAction: { fill: PALETTE.tealDeep, ink: PALETTE.white },
};

/** Printers lose the screen's pale lines and greys. */
export const PAPER_THEME: Theme = {
  ...LIGHT_THEME,
  ink: { ...LIGHT_THEME.ink, muted: PALETTE.grey800 },
  line: { ...LIGHT_THEME.line, hairline: PALETTE.grey500, strong: PALETTE.grey400 },
};

export const DARK_THEME: Theme = {
  isDark: true,
  page: PALETTE.grey900,
  pressed: PALETTE.grey700,
  scrim: PALETTE.black,
  ink: {
    plain: PALETTE.white,
    muted: PALETTE.grey400,
    accent: PALETTE.tealLight,
    warning: PALETTE.amber,
    danger: PALETTE.redLight,
  },
  wash: {
    plain: PALETTE.grey800,
    muted: PALETTE.grey800,
    accent: PALETTE.tealNight,
    warning: PALETTE.amberNight,
    danger: PALETTE.redNight,
  },
  line: { hairline: PALETTE.grey700, strong: PALETTE.grey500, focus: PALETTE.teal, alert: PALETTE.red },
  mainAction: { fill: PALETTE.teal, ink: PALETTE.black },
};

/** Follows the system. Whatever is printed sits in its own `<ThemeScope value={PAPER_THEME}>`. */
export const ThemeScope = createContext(LIGHT_THEME);

export const useTheme = (): Theme => useContext(ThemeScope);
