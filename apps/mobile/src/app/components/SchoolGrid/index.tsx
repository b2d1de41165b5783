import type { Cell, HolderType, Week } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOncePainted } from '../../stores';
import { TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { createViewport } from '../WeekGrid/dragging/createViewport';
import { DragLayer, type Track } from '../WeekGrid/dragging/DragLayer';
import type { GridMark, Point, WeekContent } from '../WeekGrid/look';
import { Marks } from '../WeekGrid/Marks';
import { useSize } from '../WeekGrid/useSize';
import { DAY_NAME_HEIGHT, DayHeading, DayLines, RowHeading } from './Headings';
import { Row } from './Row';
import { columnWidthFor, layOutSchool, ROW_HEIGHT } from './schoolLayout';
import type { TwoWayHandle } from './twoWays';
import { TwoWayScroller } from './TwoWayScroller';
import { useDrawnPart } from './useDrawnPart';

type Props = {
  week: Week;
  /** The days to show. Keep the list's identity stable. */
  days: readonly number[];
  rowType: HolderType;
  rows: readonly { id: string; name: string; shortCode?: string }[];
  /** Asked only of the rows in sight. */
  contentOf: (id: string) => WeekContent;
  troubleOf: (id: string) => string;
  /** The row that has the marks. It is scrolled into sight at first, and whenever `revealed` is a new object. */
  markedId: string | null;
  marks: readonly GridMark[];
  revealed: Cell | null;
  /** Picked out among the headings. */
  askedPeriod: Cell | null;
  onPressRow: (id: string) => void;
  onPressPeriod: (cell: Cell) => void;
  onPressCell: (cell: Cell, id: string) => void;
  /** Without it, nothing can be dragged. */
  onLift?: (cell: Cell, id: string) => void;
  onAim: (cell: Cell | null) => void;
  onDrop: (cell: Cell | null) => void;
};

const SCALE = { line: 1, text: 1, isPrinted: false };

const SizedGrid = (props: Props & { width: number; height: number }): ReactElement => {
  const { week, days, rowType, rows, contentOf, troubleOf, markedId, marks, revealed, width, height } = props;
  const { askedPeriod, onPressRow, onPressPeriod, onPressCell, onLift, onAim, onDrop } = props;
  const { t, language } = useTranslation();
  const { line } = useTheme();
  const isWeek = days.length > 1;
  const leftWidth = width > 600 && rows.some(({ name }) => name.length > 6) ? 132 : 68;
  const topHeight = TOUCH + (isWeek ? DAY_NAME_HEIGHT : 0);
  const [sightWidth, sightHeight] = [width - leftWidth, height - topHeight];
  const columnWidth = columnWidthFor(week, days, sightWidth);
  const layout = useMemo(() => layOutSchool(week, days, columnWidth), [week, days, columnWidth]);
  const contentHeight = rows.length * ROW_HEIGHT;
  const markedRow = rows.findIndex(({ id }) => id === markedId);
  // An edit shows at once in its own row, and a moment later in any others that it touches.
  const painted = useOncePainted(useMemo(() => ({ rowType, contentOf }), [rowType, contentOf]));
  const contentOfOthers = painted.rowType === rowType ? painted.contentOf : contentOf;

  const scroller = useRef<TwoWayHandle>(null);
  const [viewport] = useState(createViewport);
  useEffect(() => {
    const sight = { width: sightWidth, height: sightHeight };
    viewport.resize({ sight, content: { width: layout.width, height: contentHeight } }, (to) =>
      scroller.current?.scrollTo(to),
    );
  }, [viewport, sightWidth, sightHeight, layout, contentHeight]);
  const reveal = useEffectEvent(() => {
    const row = { x: viewport.inSight().x, y: markedRow * ROW_HEIGHT, width: 0, height: ROW_HEIGHT };
    if (markedRow !== -1) viewport.reveal((revealed && layout.boxOf(revealed, markedRow)) || row);
  });
  useEffect(() => reveal(), [rowType]);
  // Also when a panel has opened over its place.
  useEffect(() => void (revealed && reveal()), [revealed, sightWidth]);

  const extent = { rowCount: rows.length, days: layout.days };
  const drawn = useDrawnPart(viewport, extent, { width: sightWidth, height: sightHeight }, `${rowType} ${days}`);
  const inOrder = [...drawn.rows.keys()].filter((row) => row < rows.length).sort((a, b) => a - b);
  const daysReached = layout.days.slice(0, drawn.reach);

  const trackAt = ({ y }: Point): Track | null => {
    const row = Math.floor(y / ROW_HEIGHT);
    const id = rows[row]?.id;
    if (id === undefined || !onLift) return null;
    return {
      blocks: contentOf(id).blocks,
      boxOf: (span) => layout.boxOf(span, row),
      // A lesson keeps its class, teacher and room, so only the column counts.
      cellAt: ({ x }) => layout.cellAt(x),
      onLift: (cell) => onLift(cell, id),
    };
  };
  const tap = ({ x, y }: Point): void => {
    const [cell, record] = [layout.cellAt(x), rows[Math.floor(y / ROW_HEIGHT)]];
    if (cell && record) onPressCell(cell, record.id);
  };
  const placedMarks = marks.flatMap((mark) => {
    const box = layout.boxOf(mark, 0);
    return box ? [{ kind: mark.kind, box }] : [];
  });

  return (
    <TwoWayScroller
      ref={scroller}
      width={layout.width}
      height={contentHeight}
      leftWidth={leftWidth}
      topHeight={topHeight}
      onScroll={viewport.scrolled}
      corner={<View style={[styles.corner, { borderColor: line.strong }]} />}
      top={daysReached.map((day, place) => (
        <DayHeading
          key={place}
          {...day}
          week={week}
          isNamed={isWeek}
          asked={askedPeriod?.day === day.day ? askedPeriod.period : null}
          onPress={onPressPeriod}
        />
      ))}
      left={inOrder.map((row) => {
        const { id, name, shortCode } = rows[row]!;
        return (
          <RowHeading
            key={row}
            id={id}
            name={name}
            shortCode={shortCode}
            trouble={troubleOf(id)}
            row={row}
            width={leftWidth}
            t={t}
            onPress={onPressRow}
          />
        );
      })}
    >
      <DragLayer trackAt={trackAt} onTap={tap} onAim={onAim} onDrop={onDrop} viewport={viewport} scale={SCALE}>
        <View style={{ width: layout.width, height: contentHeight }}>
          {daysReached.map((day, place) => (
            <DayLines key={place} {...day} />
          ))}
          {inOrder.map((row) => (
            <Row
              key={row}
              id={rows[row]!.id}
              name={rows[row]!.name}
              row={row}
              dayMask={drawn.rows.get(row)!}
              layout={layout}
              language={language}
              contentOf={row === markedRow ? contentOf : contentOfOthers}
            />
          ))}
          {markedRow !== -1 && (
            <View style={[styles.marks, { top: markedRow * ROW_HEIGHT }]}>
              <Marks marks={placedMarks} width={layout.width} height={ROW_HEIGHT} />
            </View>
          )}
        </View>
      </DragLayer>
    </TwoWayScroller>
  );
};

/** A row for each class, teacher or room, and a column for each period. Only what is in sight is drawn. */
export const SchoolGrid = (props: Props): ReactElement => {
  const [size, frame] = useSize('school');
  return (
    <View {...frame} style={styles.fill}>
      {size && <SizedGrid {...props} {...size} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  corner: { flex: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  marks: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, pointerEvents: 'none' },
});
