// What `react-native-svg` means in a browser, whose own elements take the props that the app uses.
const Svg = 'svg';

export const Path = 'path';
export const Rect = 'rect';
export { Svg as default };
