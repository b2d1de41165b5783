import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { type Tone, useTheme } from '../styles/theme';
import { LightText } from './light';

type Shape =
  'style' | 'children' | 'numberOfLines' | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'role' | 'aria-live';
type Props = Pick<TextProps, Shape> & { size?: keyof typeof sizes; tone?: Tone; bold?: boolean; centered?: boolean };

/** Platforms take a line's direction from its first letter, even one in a name that `isolateName` has set apart. */
const leftToRight = (text: ReactNode): ReactNode =>
  typeof text === 'string' && text.includes('\u2068') ? `\u200e${text}` : text;

/** All text in the app. */
export const Words = ({
  size = 'body',
  tone = 'plain',
  bold,
  centered,
  style,
  children,
  ...rest
}: Props): ReactElement => {
  const color = useTheme().ink[tone];
  return (
    <LightText
      {...rest}
      style={[sizes[size], { color }, bold && styles.bold, centered ? styles.centered : styles.leading, style]}
    >
      {leftToRight(children)}
    </LightText>
  );
};

const sizes = StyleSheet.create({
  figure: { fontSize: 28 },
  title: { fontSize: 17 },
  body: { fontSize: 15 },
  small: { fontSize: 13 },
  hint: { fontSize: 12 },
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  // Otherwise a right-to-left name would jump to the far side of its row.
  leading: { textAlign: 'left' },
});
