import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { useTheme } from '../../styles/theme';
import { BareText, BareView } from '../WeekGrid/bare';
import type { BareStyle } from '../WeekGrid/bareProps';
import { cutToLine, LINE_HEIGHT } from '../WeekGrid/fitTexts';
import type { Laned } from '../WeekGrid/lanes';
import type { GridBlock } from '../WeekGrid/look';
import { placeOf } from '../WeekGrid/placeOf';
import { paintOf } from '../WeekGrid/Tile';
import { ROW_HEIGHT, type SchoolLayout } from './schoolLayout';

const SIGNS: Record<string, string> = { add: '+', minus: '–' };

const linesOf = ({ parts, isAlert }: GridBlock): string[] => {
  const [{ title = '', detail, icon }] = parts as [GridBlock['parts'][number]];
  if (icon) return [SIGNS[icon] ?? ''];
  const others = parts.length > 2 ? `+${parts.length - 1}` : parts[1]?.title;
  return [`${isAlert ? '! ' : ''}${title}`, others ?? detail ?? ''].filter(Boolean);
};

type Props = { blocks: Laned<GridBlock>[]; name: string; day: number; layout: SchoolLayout; language: string };

/** Hundreds of lessons are in sight at once, so each is a single text, which is its own ground. */
const Texts = ({ blocks, name, day, layout, language }: Props): ReactElement => {
  const theme = useTheme();
  const { x, width } = layout.days.find((each) => each.day === day)!;
  const fontSize = layout.columnWidth < 56 ? 10 : layout.columnWidth < 80 ? 11 : 13;
  const placed = blocks.flatMap((laned) => {
    const box = layout.boxOf(laned.block, 0);
    return box ? { ...laned, box } : [];
  });
  const patches = placed.map(({ block, lane, lanes, box }, i) => {
    const before = placed[i - 1]?.box;
    // In a row and not each at its own position, which would make each a layer for a browser to sort.
    const marginLeft = box.x - (before ? before.x + before.width : x);
    const { ground, ink } = paintOf(theme, block.parts[0]!);
    const borderWidth = block.isAlert ? 2 : 0;
    const lines = linesOf(block).slice(0, lanes > 1 ? 1 : 2);
    const style: BareStyle = { width: box.width - 1, backgroundColor: ground, color: ink };
    if (marginLeft !== 0) style.marginLeft = marginLeft;
    if (block.isAlert) Object.assign(style, { borderWidth, borderColor: theme.line.alert });
    const height = ROW_HEIGHT / lanes - 1;
    if (lanes > 1) Object.assign(style, { height, marginTop: lane * (height + 1) });
    return (
      <BareText
        key={i}
        label={`${name}, ${placeOf(language, block)} ${block.description}`}
        lines={lanes > 1 ? 1 : 2}
        headroom={Math.max(0, (height - lines.length * fontSize * LINE_HEIGHT) / 2 - borderWidth)}
        // A line that was misjudged wraps, and there is room for it.
        isWhole={lanes === 1}
        kind={styles[fontSize]}
        style={style}
      >
        {lines.map((line) => cutToLine(line, fontSize, box.width - 1 - 2 * borderWidth)).join('\n')}
      </BareText>
    );
  });
  return (
    <BareView isSealed kind={styles.strip} style={{ left: x, width }}>
      {patches}
    </BareView>
  );
};

/** One day of one row. Compared by value, so an edit redraws only the strips whose lessons it changes. */
export const Strip = memo(Texts, isEqual);

const patchIn = (fontSize: number): TextStyle => ({
  flexShrink: 0,
  height: ROW_HEIGHT - 1,
  marginRight: 1,
  fontSize,
  lineHeight: fontSize * LINE_HEIGHT,
  textAlign: 'center',
  fontWeight: '500',
});

const styles = StyleSheet.create({
  // With a `zIndex`, a browser keeps what it has painted of one day when the next is drawn.
  strip: { position: 'absolute', zIndex: 0, flexDirection: 'row', height: ROW_HEIGHT },
  10: patchIn(10),
  11: patchIn(11),
  13: patchIn(13),
});
