import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PrintedWords } from '../../../components/WeekGrid';
import { LINE_HEIGHT } from '../../../components/WeekGrid/fitTexts';
import type { Box } from '../../../components/WeekGrid/look';
import { boxPath } from '../../../components/WeekGrid/shapes';
import { paleForPaper } from '../../../styles/contrast';
import { PAPER_THEME } from '../../../styles/theme';
import { dayName } from '../../../translations/days';
import { useTranslation } from '../../../translations/useTranslation';
import { BODY } from './pages';
import { HEADING_HEIGHT, KEY_GAP, SMALLEST_TYPE, type WallPage } from './planWall';
import { NAME_WIDTH } from './wallColumns';

const { ink, line, wash } = PAPER_THEME;
const DAY_HEIGHT = 12;
const TIME_SIZE = 5.5;
/** So that a word which is wider than was judged spills a little, and never wraps. */
const SPILL = 6;

type Label = Box & { lines: readonly string[]; size: number };

const boxesOf = ({ band, rows }: WallPage) => {
  let y = HEADING_HEIGHT;
  const placed = rows.map((row) => ({ ...row, y: (y += row.height) - row.height }));
  const tiles = placed.flatMap((row) =>
    row.tiles.map((tile) => ({ ...tile, y: row.y + tile.top * row.height, height: tile.height * row.height })),
  );
  const right = Math.max(NAME_WIDTH, ...[...band.columns, ...band.pauses].map(({ x, width }) => x + width));
  const starts = band.days.flatMap((day) => band.columns.find((column) => column.day === day) ?? []);
  const days = starts.map(({ day, x }, i) => ({ day, x, width: (starts[i + 1]?.x ?? right) - x }));
  return { rows: placed, tiles, days, right, bottom: y };
};

const pathsByColor = (tiles: readonly (Box & { color?: string })[]): [string, string][] => {
  const paths = new Map<string, string>();
  for (const tile of tiles) {
    const fill = tile.color ? paleForPaper(tile.color) : wash.plain;
    paths.set(fill, (paths.get(fill) ?? '') + boxPath(tile));
  }
  return [...paths];
};

/** A page of a wall sheet. Like the week's grid, it is SVG under words that the platform sets. */
export const WallGrid = ({ wall, scale }: { wall: WallPage; scale: number }): ReactElement => {
  const { t } = useTranslation();
  const { band, typeSize, key } = wall;
  const { rows, tiles, days, right, bottom } = boxesOf(wall);
  const tall = { y: DAY_HEIGHT, height: bottom - DAY_HEIGHT };
  const rules = band.columns.map((column) => boxPath({ ...column, ...tall }));
  const frames = [
    ...days.map((day) => boxPath({ ...day, y: 0.5, height: bottom - 0.5 })),
    ...rows.map(({ y, height }) => boxPath({ x: 0.5, y, width: right - 0.5, height })),
  ];
  const labels: Label[] = [
    ...days.map(({ day, ...box }) => ({ ...box, y: 0, height: DAY_HEIGHT, lines: [dayName(t, day)], size: 8 })),
    ...band.columns.map(({ x, width, period, start, end }) => {
      const lines = [String(period), start, end];
      return { x, width, y: DAY_HEIGHT, height: HEADING_HEIGHT - DAY_HEIGHT, lines, size: TIME_SIZE };
    }),
    ...tiles.map((tile) => ({ ...tile, size: typeSize })),
  ];
  const typeAt = (x: number, y: number, width: number, size: number): TextStyle => ({
    left: x * scale,
    top: y * scale,
    width: width * scale,
    fontSize: size * scale,
    lineHeight: size * LINE_HEIGHT * scale,
  });

  return (
    <View>
      <Svg width={BODY.width * scale} height={BODY.height * scale} viewBox={`0 0 ${BODY.width} ${BODY.height}`}>
        <Path d={rules.join('')} fill="none" stroke={line.strong} strokeWidth={0.3} />
        {band.pauses.length > 0 && (
          <Path d={band.pauses.map((pause) => boxPath({ ...pause, ...tall })).join('')} fill={line.strong} />
        )}
        {pathsByColor(tiles).map(([fill, d]) => (
          <Path key={fill} d={d} fill={fill} stroke={line.hairline} strokeWidth={0.3} />
        ))}
        <Path d={frames.join('')} fill="none" stroke={ink.muted} strokeWidth={0.6} />
      </Svg>
      {labels.map(({ x, y, width, height, lines: [first, ...rest], size }, i) => {
        const top = y + (height - (rest.length + 1) * size * LINE_HEIGHT) / 2;
        return (
          <Text
            key={i}
            allowFontScaling={false}
            style={[styles.label, typeAt(x - SPILL, top, width + 2 * SPILL, size)]}
          >
            <Text style={styles.bold}>{first}</Text>
            {rest.map((text) => `\n${text}`).join('')}
          </Text>
        );
      })}
      {rows.map(({ name, y, height }, i) => (
        <View key={i} style={[styles.placed, { left: 3 * scale, top: y * scale }]}>
          <PrintedWords
            texts={[{ text: name, size: 8, bold: true }]}
            align="left"
            {...{ width: NAME_WIDTH - 5, height, scale }}
          />
        </View>
      ))}
      <Text allowFontScaling={false} style={[styles.key, typeAt(0, bottom + KEY_GAP, BODY.width, SMALLEST_TYPE)]}>
        {key && `\u200e${key}`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  label: { position: 'absolute', textAlign: 'center', color: ink.plain },
  bold: { fontWeight: '700' },
  key: { position: 'absolute', textAlign: 'left', color: ink.muted },
});
