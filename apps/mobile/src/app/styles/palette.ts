export const PALETTE = {
  white: '#ffffff',
  black: '#000000',
  grey50: '#f2f2f2',
  grey100: '#ebebeb',
  grey300: '#c4c4c4',
  grey400: '#b3b3b3',
  grey500: '#777777',
  grey600: '#6b6b6b',
  grey700: '#505050',
  grey800: '#3c3c3c',
  grey900: '#2b2b2b',
  tealWash: '#e3f7f6',
  tealLight: '#1bc7bf',
  teal: '#00b8b0',
  tealMid: '#1ca6a0',
  tealDeep: '#00756f',
  tealNight: '#203b3a',
  redWash: '#fdecee',
  redLight: '#ff8f9c',
  red: '#e54459',
  redDeep: '#c4263c',
  redNight: '#4a2c30',
  amberWash: '#fff5d9',
  amber: '#fac52d',
  amberDeep: '#805500',
  amberNight: '#453c22',
} as const;

/** Handed to new subjects in turn. */
// prettier-ignore
export const SUBJECT_COLORS = [
  '#e54459', '#f58d3d', '#fac52d', '#a6d930', '#2bc366', '#1bd0c9', '#1d99e9', '#4f48c4', '#af56b3',
  '#b82e31', '#db701c', '#998f36', '#89c291', '#266f55', '#13808f', '#366689', '#fd79a8', '#aabdcf',
] as const;
