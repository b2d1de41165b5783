import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../styles/theme';
import { dayName } from '../../translations/days';
import { cutToLine, LINE_HEIGHT } from '../WeekGrid/fitTexts';
import { inLanes, type Laned } from '../WeekGrid/lanes';
import { covers, type GridBlock, type WeekContent } from '../WeekGrid/look';
import { paintOf } from '../WeekGrid/Tile';
import { ROW_HEIGHT, type SchoolLayout } from './schoolLayout';

const SIGNS: Record<string, string> = { add: '+', minus: '–' };

const linesOf = ({ parts, isAlert }: GridBlock): string[] => {
  const [{ title = '', detail, icon }] = parts as [GridBlock['parts'][number]];
  if (icon) return [SIGNS[icon] ?? ''];
  const others = parts.length > 2 ? `+${parts.length - 1}` : parts[1]?.title;
  return [`${isAlert ? '! ' : ''}${title}`, others ?? detail ?? ''].filter(Boolean);
};

type PatchesProps = { blocks: Laned<GridBlock>[]; name: string; row: number; layout: SchoolLayout };

/** Hundreds of lessons are in sight at once, so each is a single text, which is its own ground. */
const Texts = ({ blocks, name, row, layout }: PatchesProps): (ReactElement | null)[] => {
  const { t } = useTranslation();
  const theme = useTheme();
  const fontSize = layout.columnWidth < 56 ? 10 : layout.columnWidth < 80 ? 11 : 13;
  return blocks.map(({ block, lane, lanes }) => {
    const box = layout.boxOf(block, row);
    if (!box) return null;
    const { ground, ink } = paintOf(theme, block.parts[0]!);
    const borderWidth = block.isAlert ? 2 : 0;
    const height = ROW_HEIGHT / lanes - 1;
    const lines = linesOf(block).slice(0, lanes > 1 ? 1 : 2);
    const lineHeight = fontSize * LINE_HEIGHT;
    const place = t('grid.cell', { day: dayName(t, block.day), period: block.period });
    const frame = { left: box.x, top: box.y + lane * (height + 1), width: box.width - 1, height, borderWidth };
    const paddingTop = Math.max(0, (height - lines.length * lineHeight) / 2 - borderWidth);
    const paint = { backgroundColor: ground, color: ink, borderColor: theme.line.alert, fontSize, lineHeight };
    return (
      <Text
        key={`${block.period} ${lane}`}
        role="img"
        aria-label={`${name}, ${place} ${block.description}`}
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.patch, { ...frame, ...paint, paddingTop }]}
      >
        {lines.map((line) => cutToLine(line, fontSize, frame.width - 2 * borderWidth)).join('\n')}
      </Text>
    );
  });
};

const Patches = memo(Texts, isEqual);

type Props = Omit<PatchesProps, 'blocks'> & { id: string; day: number; contentOf: (id: string) => WeekContent };

const DayOfRow = ({ id, day, contentOf, ...rest }: Props): ReactElement => {
  const { blocks, lookOf } = contentOf(id);
  const lessons = blocks.filter((block) => block.day === day);
  const { columns } = rest.layout.days.find((each) => each.day === day)!;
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

const styles = StyleSheet.create({ patch: { position: 'absolute', textAlign: 'center', fontWeight: '500' } });
