import type { CSSProperties } from 'react';
import { StyleSheet as FullStyleSheet } from 'react-native';

import { PALETTE } from '../app/styles/palette';

type Css = [className: string, inline: CSSProperties | undefined];
type Style = Record<string, unknown>;
/** The styles met so far, as a tree with a branch for each declared style, and for each inline name and value. */
type Branch = { next?: Map<unknown, Branch>; css?: Css };

/** In a browser, `StyleSheet` is also the function that turns styles into class names and what is left over. */
const compile = FullStyleSheet as unknown as (styles: unknown[]) => Css;
const MOST_BRANCHES = 20_000;
const OPENED_AFTER_MS = 2000;

const declared = new WeakSet<object>([FullStyleSheet.absoluteFill as object]);
let root: Branch = {};
let branchCount = 0;

const waiting = new Set<Record<string, object>>();

const declare = (sheet: Record<string, object>): void => {
  if (waiting.delete(sheet)) Object.values(FullStyleSheet.create(sheet)).forEach((style) => declared.add(style));
};

/** A sheet is compiled when it is first read or once the app has opened, so that opening pays for one screen's alone. */
const create = ((sheet: Record<string, object>) => {
  waiting.add(sheet);
  const get = (_: object, name: string): unknown => {
    declare(sheet);
    return sheet[name];
  };
  return new Proxy(sheet, { get });
}) as typeof FullStyleSheet.create;

/** One at a time, so that no tap waits for them. */
const declareWaiting = (): void => {
  const [sheet] = waiting;
  if (!sheet) return;
  declare(sheet);
  setTimeout(declareWaiting);
};

setTimeout(declareWaiting, OPENED_AFTER_MS);

export const StyleSheet = { ...FullStyleSheet, create };

/** The theme's colours have classes too, which a browser applies faster than inline styles. */
const COLOR_STYLES: Record<string, Record<string, object> | undefined> = Object.fromEntries(
  ['color', 'backgroundColor', 'borderColor'].map((name) => [
    name,
    create(Object.fromEntries(Object.values(PALETTE).map((color) => [color, { [name]: color }]))),
  ]),
);

const withColorClasses = (style: unknown): unknown => {
  if (Array.isArray(style)) return style.map(withColorClasses);
  if (!style || declared.has(style)) return style;
  return Object.entries(style).map(([name, value]) => COLOR_STYLES[name]?.[value] ?? { [name]: value });
};

const step = (from: Branch, key: unknown): Branch => {
  let to = from.next?.get(key);
  if (!to) {
    (from.next ??= new Map()).set(key, (to = {}));
    branchCount++;
  }
  return to;
};

const follow = (from: Branch, style: unknown): Branch => {
  if (!style) return from;
  if (Array.isArray(style)) return style.reduce(follow, from);
  if (declared.has(style)) return step(from, style);
  for (const name in style) from = step(step(from, name), (style as Style)[name]);
  return from;
};

/** A screen has hundreds of elements but few looks, and each look is worked out once. */
export const cssOf = (styles: unknown[]): Css => {
  if (branchCount > MOST_BRANCHES) [root, branchCount] = [{}, 0];
  return (follow(root, styles).css ??= compile(styles.map(withColorClasses)));
};
