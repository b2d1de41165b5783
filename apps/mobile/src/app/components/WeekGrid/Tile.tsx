import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { inkOn } from '../../styles/contrast';
import { type Theme, useTheme } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { fitTexts, LINE_HEIGHT } from './fitTexts';
import type { Box, Look, Scale } from './look';
import { frameOf } from './shapes';

const LINES = [
  { part: 'title', onScreen: 11, onPaper: 13 },
  { part: 'detail', onScreen: 10, onPaper: 11 },
  { part: 'note', onScreen: 9, onPaper: 10 },
  { part: 'time', onScreen: 9, onPaper: 9 },
] as const;

/** A longer name is cut, and a tap shows the rest. */
const SMALLEST_TYPE = 8.5;
const CORNER_ICON = 10;
const MIDDLE_ICON = 15;

export const paintOf = (theme: Theme, { color, wash, ink }: Look): { ground: string | undefined; ink: string } => ({
  ground: color ?? (wash && theme.wash[wash]),
  ink: color ? inkOn(color) : theme.ink[ink ?? wash ?? 'plain'],
});

type Props = { look: Look & { time?: string }; box: Box; scale: Scale; icons?: readonly IconName[] };

/** A look in its box. The platform sets the words, because SVG text neither wraps nor joins Arabic letters on phones. */
export const Tile = ({ look, box, scale, icons = [] }: Props): ReactElement => {
  const { ground, ink } = paintOf(useTheme(), look);
  const { isPrinted, line, text: zoom } = scale;
  const paddingTop = icons.length > 0 && box.height < 72 * zoom ? CORNER_ICON : 0;
  const parts = LINES.filter(({ part }) => look[part]);
  const fitted = fitTexts(
    parts.map(({ part, onScreen, onPaper }) => ({
      text: look[part]!,
      size: isPrinted ? (look.color ? onPaper : Math.min(onPaper, 11)) : onScreen * zoom,
    })),
    { width: box.width / line - 3, height: box.height / line - paddingTop - (look.icon ? MIDDLE_ICON : 0) - 2 },
    isPrinted ? 0 : SMALLEST_TYPE,
  );
  const boldPart = isPrinted ? look.color && 'title' : 'detail';
  return (
    <View style={[styles.tile, { ...frameOf(box), paddingTop, backgroundColor: ground }]}>
      {look.icon && <Icon name={look.icon} size={MIDDLE_ICON} color={ink} />}
      {parts.map(({ part }, i) => {
        const { size, lines } = fitted[i]!;
        const type = { color: ink, fontSize: size * line, lineHeight: size * line * LINE_HEIGHT };
        return (
          lines > 0 && (
            <Text
              key={part}
              allowFontScaling={false}
              numberOfLines={isPrinted ? undefined : lines}
              style={[part === boldPart ? styles.bold : styles.plain, type]}
            >
              {look[part]}
            </Text>
          )
        );
      })}
      {icons.length > 0 && (
        <View style={styles.icons}>
          {icons.map((name) => (
            <Icon key={name} name={name} size={CORNER_ICON * zoom} color={ink} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 1 },
  plain: { maxWidth: '100%', textAlign: 'center', fontWeight: '500' },
  bold: { maxWidth: '100%', textAlign: 'center', fontWeight: '700' },
  icons: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
});
