import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

type Sizes = 'left' | 'top' | 'width' | 'height' | 'fontSize' | 'lineHeight';
type Edges = 'marginLeft' | 'marginTop' | 'paddingTop' | 'paddingRight' | 'borderWidth' | 'borderRightWidth';
type Colors = 'color' | 'backgroundColor' | 'borderColor';

export type BareProps = {
  /** From a style sheet. */
  kind: TextStyle;
  /** What differs from one to the next. */
  style: Partial<Record<Sizes | Edges, number> & Record<Colors, string>>;
  /** Makes it a picture with this name to a screen reader. */
  label?: string;
  children?: ReactNode;
};

export type BareTextProps = BareProps & { lines?: number };

export type BareButtonProps = BareProps & { pressedColor: string; onPress: () => void };
