import { cachedByIdentity } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { BareView } from '../WeekGrid/bare';
import { inLanes } from '../WeekGrid/lanes';
import { covers, type GridBlock, type WeekContent } from '../WeekGrid/look';
import { type DayColumns, ROW_HEIGHT, type SchoolLayout } from './schoolLayout';
import { Strip } from './Strip';

/** A day's lessons, and the signs in its free cells. */
const blocksOn = ({ day, columns }: DayColumns, { blocks, lookOf }: WeekContent): GridBlock[] => {
  const lessons = blocks.filter((block) => block.day === day);
  const signs = columns.flatMap(({ period }): GridBlock[] => {
    const cell = { day, period };
    const look = lookOf(cell);
    if (!look?.icon || lessons.some((block) => covers(block, cell))) return [];
    return [{ ...cell, length: 1, parts: [look], isAlert: !!look.outline, description: look.description ?? '' }];
  });
  return [...lessons, ...signs];
};

/** Remembered, so that a row which gains a day does no work for those that it has. */
const stripsOf = cachedByIdentity((week: WeekContent) =>
  cachedByIdentity((columns: DayColumns) => inLanes(blocksOn(columns, week))),
);

type Props = {
  id: string;
  name: string;
  row: number;
  /** A bit for each of the layout's days, set for those to draw. */
  dayMask: number;
  layout: SchoolLayout;
  language: string;
  contentOf: (id: string) => WeekContent;
};

const Days = ({ id, name, row, dayMask, layout, language, contentOf }: Props): ReactElement => (
  <BareView isSealed kind={styles.row} style={{ top: row * ROW_HEIGHT, borderColor: useTheme().line.hairline }}>
    {layout.days.map(
      (columns, place) =>
        (dayMask & (1 << place)) !== 0 && (
          <Strip
            key={place}
            blocks={stripsOf(contentOf(id))(columns)}
            name={name}
            day={columns.day}
            layout={layout}
            language={language}
          />
        ),
    )}
  </BareView>
);

/** The lessons of one class, teacher or room. */
export const Row = memo(Days);

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, borderBottomWidth: 1 },
});
