import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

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
const MARKS_HEIGHT = 10;

const makesWay = ({ isBlocked, marks }: CellLook, rowHeight: number): boolean =>
  !!(isBlocked || marks?.length) && rowHeight < ROOMY_ROW;

/** For the cell itself: the words have no view of their own, which would be one more to redraw in every cell. */
export const frameOfWords = (look: CellLook | undefined, { rowHeight }: GridMetrics): StyleProp<ViewStyle> => [
  styles.middle,
  look && makesWay(look, rowHeight) && styles.underMarks,
];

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
export const CellWords = ({ look, metrics: { columnWidth, rowHeight } }: Props): ReactElement => {
  const theme = useTheme();
  const { icon, marks, isBlocked } = look;
  const color = look.color && !isBlocked ? inkOn(look.color) : theme.ink[look.ink ?? look.wash ?? 'plain'];
  const paddingTop = makesWay(look, rowHeight) ? MARKS_HEIGHT : 0;

  const texts = LINES.filter(({ part }) => look[part] && !(part === 'note' && isBlocked && paddingTop > 0));
  let room = rowHeight - paddingTop - (icon ? 20 : 4);
  let shares = texts.reduce((sum, { share }) => sum + share, 0);
  const lines: ReactElement[] = [];
  // What a short line leaves goes to those under it.
  for (const { part, size, share, fontWeight } of texts) {
    const { height, ...type } = fitText(look[part]!, {
      width: columnWidth - 4,
      height: (room * share) / shares,
      largest: size,
      // A longer name is cut, and a tap shows the rest.
      smallest: 8.5,
    });
    room -= height;
    shares -= share;
    lines.push(<Line key={part} text={look[part]!} color={color} fontWeight={fontWeight} {...type} />);
  }
  return (
    <>
      {icon && <Icon name={icon} size={15} color={color} />}
      {lines}
      {marks && (
        <View style={styles.marks}>
          {marks.map((mark) => (
            <Icon key={mark} name={mark} size={10} color={color} />
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', paddingHorizontal: 1, gap: 1 },
  underMarks: { paddingTop: MARKS_HEIGHT },
  line: { maxWidth: '100%' },
  marks: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
});
