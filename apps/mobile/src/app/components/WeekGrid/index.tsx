import type { Cell } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH } from '../../styles/metrics';
import { PAPER_THEME, ThemeScope } from '../../styles/theme';
import { Surface } from '../Surface';
import { DayHeadings } from './DayHeadings';
import { GridBody, type GridContent } from './GridBody';

export type { CellLook, LookOf } from './cellLook';
export { PrintedWords } from './PrintedWords';
export { companyOf, printedLookOf, screenLookOf, subjectNameOf } from './timetableLook';

const DAY_ROW_HEIGHT = 26;
const TIME_WIDTH = 36;
const PRINTED_TIME_WIDTH = 72;
const TALLEST_ROW = 96;

type Props = GridContent & {
  onPressDay?: (day: number) => void;
  /** Fixes the rows' height, for a grid inside a page that scrolls. Without it the grid fills its parent. */
  rowHeight?: number;
  /** For a grid that fills its parent. */
  leastRowHeight?: number;
  /** Scrolled into sight whenever it is a new object. */
  revealed?: Cell | null;
};

/** The week on screen. It scrolls under its day row when rows would be too low to tap. */
export const WeekGrid = (props: Props): ReactElement => {
  const { onPressDay, rowHeight, leastRowHeight = TOUCH, revealed, ...content } = props;
  const { days, periodsPerDay } = content.week;
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<{ width: number; height: number }>();
  const { width, height } = measured ?? window;
  const dayRowHeight = onPressDay ? TOUCH : DAY_ROW_HEIGHT;
  const timeWidth = content.onPressPeriod ? TOUCH : TIME_WIDTH;
  const fillingHeight = Math.floor((height - dayRowHeight) / periodsPerDay);
  const metrics = {
    timeWidth,
    columnWidth: (width - timeWidth) / days.length,
    rowHeight: rowHeight ?? Math.min(TALLEST_ROW, Math.max(leastRowHeight, fillingHeight)),
    scale: 1,
  };
  const scroller = useRef<ScrollView>(null);
  const isMeasured = measured !== undefined;
  const reveal = useEffectEvent(({ period }: Cell) =>
    scroller.current?.scrollTo({ y: Math.max(0, (period - 0.5) * metrics.rowHeight - (height - dayRowHeight) / 2) }),
  );
  useEffect(() => {
    if (revealed && isMeasured) reveal(revealed);
  }, [revealed, isMeasured]);

  const body = <GridBody {...content} metrics={metrics} />;
  return (
    <View
      style={[styles.frame, !rowHeight && styles.fill]}
      // A covered screen measures 0 in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout)}
    >
      <DayHeadings days={days} metrics={metrics} height={dayRowHeight} onPressDay={onPressDay} />
      {rowHeight ? (
        body
      ) : (
        <ScrollView ref={scroller} persistentScrollbar>
          {body}
        </ScrollView>
      )}
    </View>
  );
};

type PrintedProps = Pick<GridContent, 'week' | 'lookOf'> & { width: number; height: number; scale: number };

/** The same week at an exact size, always light. `scale` multiplies text and lines: at 1, a title is 11 high. */
export const PrintedWeekGrid = ({ width, height, scale, ...content }: PrintedProps): ReactElement => {
  const { days, periodsPerDay } = content.week;
  const dayRowHeight = DAY_ROW_HEIGHT * scale;
  const timeWidth = PRINTED_TIME_WIDTH * scale;
  const metrics = {
    timeWidth,
    columnWidth: (width - timeWidth) / days.length,
    rowHeight: (height - dayRowHeight) / periodsPerDay,
    scale,
  };
  return (
    <ThemeScope value={PAPER_THEME}>
      <Surface style={{ width, height }}>
        <DayHeadings days={days} metrics={metrics} height={dayRowHeight} />
        <GridBody {...content} metrics={metrics} isPrinted />
      </Surface>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, fill: { flex: 1 } });
