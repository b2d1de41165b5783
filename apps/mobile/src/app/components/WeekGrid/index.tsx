import { type Cell, cellKind, type Week } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TOUCH } from '../../styles/metrics';
import { PAPER_THEME, ThemeScope } from '../../styles/theme';
import { Surface } from '../Surface';
import { DayHeadings } from './DayHeadings';
import { createViewport } from './dragging/createViewport';
import { DragLayer } from './dragging/DragLayer';
import { type GridContent, GridLayers } from './GridLayers';
import type { Point } from './look';
import { useSize } from './useSize';
import { BREAK_HEIGHT, layOutWeek, periodsBeforeBreaks } from './weekLayout';

export type { CellLook, GridBlock, GridMark, Look, LookOf, WeekContent } from './look';
export { PrintedWords } from './PrintedWords';
export { printedBlocksOf, subjectNameOf, traitsOf, weekContentOf } from './timetableLook';

const DAY_ROW_HEIGHT = 26;
const TIME_WIDTH = 36;
const PRINTED_TIME_WIDTH = 72;
const TALLEST_ROW = 110;
/** Type has its usual size in a cell up to this size, and grows with a larger one. */
const USUAL_CELL = { width: 80, height: 48 };
const MOST_ZOOM = 1.35;

const rowHeightToFill = (week: Week, height: number, line = 1): number =>
  (height - periodsBeforeBreaks(week).length * BREAK_HEIGHT * line) / week.periodsPerDay;

type Props = GridContent & {
  week: Week;
  onPressDay?: (day: number) => void;
  /** Fixes the rows' height, for a grid inside a page that scrolls. Without it the grid fills its parent. */
  rowHeight?: number;
  /** The rest is for a grid that fills its parent. */
  leastRowHeight?: number;
  /** Scrolled into sight whenever it is a new object. */
  revealed?: Cell | null;
  /** With these, blocks can be held and dragged. */
  onLift?: (cell: Cell) => void;
  onAim?: (cell: Cell | null) => void;
  onDrop?: (cell: Cell | null) => void;
};

const SizedGrid = (props: Props & { width: number; height: number }): ReactElement => {
  const { week, width, height, onPressDay, rowHeight: fixedHeight, leastRowHeight = TOUCH, ...rest } = props;
  const { revealed, onLift, onAim, onDrop, ...content } = rest;
  const dayRowHeight = onPressDay ? TOUCH : DAY_ROW_HEIGHT;
  const sightHeight = height - dayRowHeight;
  const fillingHeight = Math.floor(rowHeightToFill(week, sightHeight));
  const rowHeight = fixedHeight ?? Math.min(TALLEST_ROW, Math.max(leastRowHeight, fillingHeight));
  const leastTimeWidth = content.onPressPeriod ? TOUCH : TIME_WIDTH;
  const layout = useMemo(() => {
    const growth = Math.min(width / week.days.length / USUAL_CELL.width, rowHeight / USUAL_CELL.height);
    const text = Math.min(MOST_ZOOM, Math.max(1, growth));
    const scale = { line: 1, text, isPrinted: false };
    return layOutWeek(week, { width, rowHeight, timeWidth: Math.round(leastTimeWidth * text), scale });
  }, [week, width, rowHeight, leastTimeWidth]);

  const scroller = useRef<ScrollView>(null);
  const [viewport] = useState(createViewport);
  useEffect(() => {
    const sizes = { sight: { width, height: sightHeight }, content: layout };
    viewport.resize(sizes, ({ y }) => scroller.current?.scrollTo({ y, animated: false }));
    const box = revealed && layout.boxOf(revealed);
    if (box) viewport.reveal(box);
  }, [viewport, layout, width, sightHeight, revealed]);

  const layers = <GridLayers {...content} layout={layout} />;
  const tap = (point: Point): void => {
    const cell = layout.cellAt(point);
    if (cell && cellKind(week, cell) === 'usable') content.onPressCell?.(cell);
  };
  const track = onLift && { blocks: content.blocks ?? [], boxOf: layout.boxOf, cellAt: layout.cellAt, onLift };
  return (
    <>
      <DayHeadings layout={layout} height={dayRowHeight} onPressDay={onPressDay} />
      {fixedHeight ? (
        layers
      ) : (
        <ScrollView
          ref={scroller}
          persistentScrollbar
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset)}
        >
          {track && onDrop ? (
            <DragLayer
              hasButtons
              trackAt={() => track}
              onTap={tap}
              onAim={onAim}
              onDrop={onDrop}
              viewport={viewport}
              scale={layout.scale}
            >
              {layers}
            </DragLayer>
          ) : (
            layers
          )}
        </ScrollView>
      )}
    </>
  );
};

/** The week on screen. It scrolls under its day row when rows would be too low to tap. */
export const WeekGrid = (props: Props): ReactElement => {
  const [size, frame] = useSize(props.rowHeight ? 'weekInPage' : 'week');
  return (
    <View {...frame} style={[styles.frame, !props.rowHeight && styles.fill]}>
      {size && <SizedGrid {...props} {...size} />}
    </View>
  );
};

type PrintedProps = Pick<Props, 'week' | 'lookOf' | 'blocks'> & { width: number; height: number; scale: number };

/** The same week at an exact size, always light. `scale` multiplies text and lines: at 1, a title is 13 high. */
export const PrintedWeekGrid = ({ week, width, height, scale: line, ...content }: PrintedProps): ReactElement => {
  const dayRowHeight = DAY_ROW_HEIGHT * line;
  const layout = layOutWeek(week, {
    width,
    timeWidth: PRINTED_TIME_WIDTH * line,
    rowHeight: rowHeightToFill(week, height - dayRowHeight, line),
    scale: { line, text: 1, isPrinted: true },
  });
  return (
    <ThemeScope value={PAPER_THEME}>
      <Surface style={{ width, height }}>
        <DayHeadings layout={layout} height={dayRowHeight} />
        <GridLayers {...content} layout={layout} />
      </Surface>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, fill: { flex: 1 } });
