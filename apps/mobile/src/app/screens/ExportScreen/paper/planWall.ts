import { type SchoolData, type ShownBlock, weekView, type Work } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import { fitTexts, LINE_HEIGHT } from '../../../components/WeekGrid/fitTexts';
import { inLanes } from '../../../components/WeekGrid/lanes';
import { BODY, type Source } from './pages';
import { shortNames } from './shortNames';
import { type WallBand, wallBands } from './wallColumns';

export const SMALLEST_TYPE = 6;
const LARGEST_TYPE = 9;
export const HEADING_HEIGHT = 34;
export const KEY_GAP = 5;
const ROW_PADDING = 2;
/** Rows grow to fill a page that has few, up to this many times. */
const MOST_STRETCH = 2;

/** One course of a lesson. `top` and `height` are shares of its row. */
export type WallTile = { x: number; width: number; top: number; height: number; color?: string; lines: string[] };
export type WallRow = { name: string; height: number; tiles: WallTile[] };
/** `key` spells out the names that the page shortens. */
export type WallPage = { band: WallBand; typeSize: number; rows: WallRow[]; key: string };

type Part = ShownBlock['parts'][number];

const keeps = (text: string, size: number, width: number, lines: number): boolean =>
  fitTexts([{ text, size }], { width, height: (lines + 0.1) * size * LINE_HEIGHT })[0]!.size === size;

const keyHeightOf = (key: string): number => {
  const [fitted] = fitTexts([{ text: key, size: SMALLEST_TYPE }], { width: BODY.width, height: Infinity });
  return key ? KEY_GAP + fitted!.lines * SMALLEST_TYPE * LINE_HEIGHT : 0;
};

const namesIn = ({ subjects, classes, teachers, rooms, requirements }: SchoolData): string[] => [
  ...[...classes, ...subjects, ...rooms, ...teachers].map(({ name }) => name),
  ...new Set(requirements.flatMap(({ group }) => group || [])),
];

/** What a tile says, its subject first. The row's own class, teacher or room goes without saying. */
const namesOf = (t: TFunction, part: Part, type: Source['type']): string[] => {
  const others = {
    class: part.isCommon ? [t('lesson.everyClass')] : part.classes.map(({ name }) => name),
    teacher: part.teachers.map(({ name }) => name),
    room: part.room ? [part.room.name] : [],
  };
  const listed = (names: string[]): string[] => (names.length > 2 ? [names[0]!, `+${names.length - 1}`] : names);
  return [
    part.subject?.name ?? t('lesson.deletedCourse'),
    ...(part.group ? [part.group] : []),
    ...(['class', 'teacher', 'room'] as const).flatMap((other) => (other === type ? [] : listed(others[other]))),
  ];
};

/** Lays out a row for each holder and a column for each period, on as few pages as keep the type at 6 points. */
export function* planWall(
  t: TFunction,
  { data, version: { lessons }, type }: Omit<Source, 'validFrom'>,
  holders: readonly { id: string; name: string }[],
): Work<WallPage[]> {
  const bands = wallBands(data.school, lessons);
  const { columnWidth } = bands[0]!;
  const typeSize = Math.min(LARGEST_TYPE, Math.max(SMALLEST_TYPE, Math.floor(columnWidth / 6)));
  const allNames = [t('lesson.everyClass'), t('lesson.deletedCourse'), ...namesIn(data)];
  const places = new Map(allNames.map((name, place) => [name, place]));
  const forms = shortNames(
    allNames,
    (text) => keeps(text, typeSize, columnWidth, 1),
    new Map(data.teachers.map(({ name, shortCode }) => [name, shortCode])),
  );
  const keyOf = (names: Iterable<string>): string =>
    [...new Set(names)]
      .filter((name) => (forms.get(name) ?? name) !== name)
      .sort((a, b) => places.get(a)! - places.get(b)!)
      .map((name) => `\u2068${forms.get(name)}\u2069\u00a0=\u00a0\u2068${name}\u2069`)
      .join('  ·  ');

  /** The subject is whole where the tile is wide enough. The other names share lines where they can. */
  const wordsOf = ([subject, ...others]: string[], width: number): { lines: string[]; names: string[] } => {
    const isWhole = keeps(subject!, typeSize, width, 1);
    const lines: string[] = [];
    for (const form of others.map((name) => forms.get(name) ?? name)) {
      const shared = `${lines.at(-1)}${form.startsWith('+') ? '' : ','} ${form}`;
      if (lines.length > 0 && keeps(shared, typeSize, width, 1)) lines[lines.length - 1] = shared;
      else lines.push(form);
    }
    return {
      lines: [isWhole ? subject! : forms.get(subject!)!, ...lines],
      names: isWhole ? others : [subject!, ...others],
    };
  };

  const rowOf = (band: WallBand, name: string, blocks: readonly ShownBlock[]): WallRow & { names: string[] } => {
    const row = { name, tiles: [] as WallTile[], names: [] as string[] };
    let mostLines = 2;
    for (const { block, lane, lanes } of inLanes(blocks)) {
      const { day, period, length } = block;
      const columns = band.columns.filter((at) => at.day === day && at.period >= period && at.period < period + length);
      if (columns.length === 0) continue;
      const [{ x }, last] = [columns[0]!, columns.at(-1)!];
      const width = last.x + last.width - x;
      const texts = block.parts.map((part) => wordsOf(namesOf(t, part, type), width));
      const lineCount = texts.flatMap(({ lines }) => lines).length;
      let top = lane / lanes;
      for (const [i, { lines, names }] of texts.entries()) {
        const height = lines.length / lineCount / lanes;
        row.tiles.push({ x, width, top, height, color: block.parts[i]!.subject?.color, lines });
        row.names.push(...names);
        top += height;
      }
      mostLines = Math.max(mostLines, lineCount * lanes);
    }
    return { ...row, height: mostLines * typeSize * LINE_HEIGHT + ROW_PADDING };
  };

  type Row = ReturnType<typeof rowOf>;
  const heightOf = (rows: Row[]): number => rows.reduce((sum, { height }) => sum + height, 0);
  const keyFor = (rows: Row[]): string => keyOf(rows.flatMap(({ names }) => names));
  const roomFor = (rows: Row[]): number => BODY.height - HEADING_HEIGHT - keyHeightOf(keyFor(rows));

  const pages: WallPage[] = [];
  const addPage = (band: WallBand, rows: Row[]): void => {
    // Below 1 only for a single row of so many groups that it is taller than the page.
    const stretch = Math.min(MOST_STRETCH, Math.max(BODY.height / 2, roomFor(rows)) / heightOf(rows));
    pages.push({
      band,
      typeSize: typeSize * Math.min(1, stretch),
      rows: rows.map(({ name, tiles, height }) => ({ name, tiles, height: height * stretch })),
      key: keyFor(rows),
    });
  };
  for (const band of bands) {
    let rows: Row[] = [];
    for (const { id, name } of holders) {
      yield;
      const row = rowOf(band, name, weekView(data, lessons, { type, id }).blocks);
      const withRow = [...rows, row];
      const isFull = rows.length > 0 && heightOf(withRow) > roomFor(withRow);
      if (isFull) addPage(band, rows);
      rows = isFull ? [row] : withRow;
    }
    if (rows.length > 0) addPage(band, rows);
  }
  return pages;
}
