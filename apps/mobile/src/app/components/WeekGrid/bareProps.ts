import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

type Sizes = 'left' | 'top' | 'width' | 'height' | 'fontSize' | 'lineHeight';
type Margins = 'marginLeft' | 'marginTop' | 'paddingLeft' | 'paddingTop' | 'paddingRight';
type Borders = 'borderWidth' | 'borderRightWidth' | 'borderBottomWidth';
type Colors = 'color' | 'backgroundColor' | 'borderColor';

export type BareStyle = Partial<Record<Sizes | Margins | Borders, number> & Record<Colors | 'transform', string>>;

export type BareProps = {
  /** From a style sheet. */
  kind: TextStyle;
  /** What differs from one to the next. A browser pays for each entry, so leave out those that change nothing. */
  style?: BareStyle;
  /** Makes it a picture with this name to a screen reader. */
  label?: string;
  children?: ReactNode;
};

export type BareViewProps = BareProps & {
  /** From screen readers. */
  isHidden?: boolean;
  /** It has a size of its own and nothing in it overflows, so a browser can lay it out and paint it by itself. */
  isSealed?: boolean;
};

/** A text ends in an ellipsis after `lines`. One that `isWhole` by then is spared that in a browser, where it is slow. */
export type Clamp = { lines?: number; isWhole?: boolean };

export type BareTextProps = BareProps &
  Clamp & {
    /** The room above a text in a taller box. A browser centres it by itself, however many lines it takes. */
    headroom?: number;
  };

export type BareButtonProps = BareProps & { onPress: () => void };

export type TileText = Clamp & { text: string; size: number; isBold: boolean };

/** Texts one above another in the middle of a box, under any children. */
export type BareTileProps = {
  style: BareStyle;
  ink: string;
  texts: readonly TileText[];
  /** Its words run upwards, as on a book's spine. */
  isTurned?: boolean;
  children?: ReactNode;
};
