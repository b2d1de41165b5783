import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { BareText, BareView } from '../WeekGrid/bare';
import { cutToLine, LINE_HEIGHT } from '../WeekGrid/fitTexts';
import { inLanes, type Laned } from '../WeekGrid/lanes';
import { covers, type GridBlock, type WeekContent } from '../WeekGrid/look';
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

type PatchesProps = {
  blocks: Laned<GridBlock>[];
  name: string;
  row: number;
  day: number;
  layout: SchoolLayout;
  language: string;
};

/** Hundreds of lessons are in sight at once, so each is a single text, which is its own ground. */
const Texts = ({ blocks, name, row, day, layout, language }: PatchesProps): ReactElement => {
  const theme = useTheme();
  const { x, width } = layout.days.find((each) => each.day === day)!;
  const fontSize = layout.columnWidth < 56 ? 10 : layout.columnWidth < 80 ? 11 : 13;
  const lineHeight = fontSize * LINE_HEIGHT;
  const placed = blocks.flatMap((laned) => {
    const box = layout.boxOf(laned.block, row);
    return box ? { ...laned, box } : [];
  });
  const patches = placed.map(({ block, lane, lanes, box }, i) => {
    const before = placed[i - 1]?.box;
    // In a row and not each at its own position, which would make each a layer for a browser to sort.
    const marginLeft = box.x - (before ? before.x + before.width - 1 : x);
    const { ground, ink } = paintOf(theme, block.parts[0]!);
    const borderWidth = block.isAlert ? 2 : 0;
    const height = ROW_HEIGHT / lanes - 1;
    const lines = linesOf(block).slice(0, lanes > 1 ? 1 : 2);
    const frame = { marginLeft, marginTop: lane * (height + 1), width: box.width - 1, height };
    const paddingTop = Math.max(0, (height - lines.length * lineHeight) / 2 - borderWidth);
    const alert = block.isAlert && { borderWidth, borderColor: theme.line.alert };
    return (
      <BareText
        key={`${block.period} ${lane}`}
        label={`${name}, ${placeOf(language, block)} ${block.description}`}
        lines={2}
        kind={styles.patch}
        style={{ ...frame, ...alert, paddingTop, backgroundColor: ground, color: ink, fontSize, lineHeight }}
      >
        {lines.map((line) => cutToLine(line, fontSize, frame.width - 2 * borderWidth)).join('\n')}
      </BareText>
    );
  });
  return (
    <BareView kind={styles.strip} style={{ left: x, top: row * ROW_HEIGHT, width }}>
      {patches}
    </BareView>
  );
};

const Patches = memo(Texts, isEqual);

type Props = Omit<PatchesProps, 'blocks'> & { id: string; contentOf: (id: string) => WeekContent };

const DayOfRow = ({ id, contentOf, ...rest }: Props): ReactElement => {
  const { day, layout } = rest;
  const { blocks, lookOf } = contentOf(id);
  const lessons = blocks.filter((block) => block.day === day);
  const { columns } = layout.days.find((each) => each.day === day)!;
  const signs = columns.flatMap(({ period }): GridBlock[] => {
    const cell = { day, period };
    const look = lookOf(cell);
    if (!look?.icon || lessons.some((block) => covers(block, cell))) return [];
    return [{ ...cell, length: 1, parts: [look], isAlert: !!look.outline, description: look.description ?? '' }];
  });
  return <Patches {...rest} blocks={inLanes([...lessons, ...signs])} />;
};

/** One day of one row. An edit redraws only the strips whose lessons it changes. */
export const Strip = memo(DayOfRow);

const styles = StyleSheet.create({
  strip: { position: 'absolute', flexDirection: 'row', height: ROW_HEIGHT },
  patch: { flexShrink: 0, textAlign: 'center', fontWeight: '500' },
});
