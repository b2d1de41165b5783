import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn } from '../../styles/contrast';
import { useTheme } from '../../styles/theme';
import { Icon } from '../Icon';
import { Words } from '../Words';
import type { CellLook, GridMetrics } from './cellLook';
import { type FittedText, fitText } from './fitText';

const LINES = [
  { part: 'title', size: 11, share: 2, fontWeight: '500' },
  { part: 'detail', size: 10, share: 1.25, fontWeight: '700' },
  { part: 'note', size: 9, share: 0.75, fontWeight: '500' },
] as const;

/** In a lower row, the words make way for the marks. */
const ROOMY_ROW = 72;

type LineProps = Omit<FittedText, 'height'> & { text: string; color: string; fontWeight: '500' | '700' };

const LineOfCell = ({ text, lines, ...type }: LineProps): ReactElement => (
  <Words centered allowFontScaling={false} numberOfLines={lines} style={[styles.line, type]}>
    {text}
  </Words>
);

/** Picking a lesson up changes every cell, but few of their words. */
const Line = memo(LineOfCell);

type Props = { look: CellLook; metrics: GridMetrics };

/** The platform sets the words, because SVG text neither wraps nor joins Arabic letters on phones. */
export const CellWords = ({ look, metrics: { columnWidth, rowHeight, scale } }: Props): ReactElement => {
  const theme = useTheme();
  const { icon, marks, isBlocked } = look;
  const color = look.color && !isBlocked ? inkOn(look.color) : theme.ink[look.ink ?? look.wash ?? 'plain'];
  const paddingTop = (isBlocked || marks?.length) && rowHeight < ROOMY_ROW * scale ? 10 * scale : 0;

  const texts = LINES.filter(({ part }) => look[part] && !(part === 'note' && isBlocked && paddingTop > 0));
  let room = rowHeight - paddingTop - (icon ? 20 : 4) * scale;
  let shares = texts.reduce((sum, { share }) => sum + share, 0);
  const lines: ReactElement[] = [];
  // What a short line leaves goes to those under it.
  for (const { part, size, share, fontWeight } of texts) {
    const { height, ...type } = fitText(look[part]!, {
      width: columnWidth - 4 * scale,
      height: (room * share) / shares,
      largest: size * scale,
      // A longer name is cut, and a tap shows the rest.
      smallest: 8.5 * scale,
    });
    room -= height;
    shares -= share;
    lines.push(<Line key={part} text={look[part]!} color={color} fontWeight={fontWeight} {...type} />);
  }
  return (
    <View style={[styles.middle, { paddingHorizontal: scale, paddingTop, gap: scale }]}>
      {icon && <Icon name={icon} size={15 * scale} color={color} />}
      {lines}
      {marks && (
        <View style={[styles.marks, { top: 2 * scale, right: 2 * scale }]}>
          {marks.map((mark) => (
            <Icon key={mark} name={mark} size={10 * scale} color={color} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  line: { maxWidth: '100%' },
  marks: { position: 'absolute', flexDirection: 'row' },
});
