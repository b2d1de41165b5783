import { type Cell, cellKind } from '@school-timetable/timetable';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../translations/useTranslation';
import { BareView } from './bare';
import { Block } from './Block';
import { inLanes } from './lanes';
import type { CellLook, GridBlock, GridMark, Look, LookOf, MarkKind, Span } from './look';
import { Marks, type PlacedMark } from './Marks';
import { PeriodHeadings } from './PeriodHeadings';
import { Spots } from './Spots';
import { StillGrid } from './StillGrid';
import type { WeekLayout } from './weekLayout';

export type GridContent = {
  lookOf?: LookOf;
  blocks?: readonly GridBlock[];
  marks?: readonly GridMark[];
  /** For usable cells, and any other that holds something. */
  onPressCell?: (cell: Cell) => void;
  onPressPeriod?: (period: number) => void;
};

const NONE: never[] = [];

const descriptionOf = ({ description, title, detail }: CellLook = {}): string =>
  description ?? [title, detail].filter(Boolean).join(', ');

const isVisible = ({ color, wash, title, icon }: Look): boolean => !!(color || wash || title || icon);

/** Gives a function that finds the spans which cover a cell. */
const byCell = <Item extends Span>(spans: readonly Item[]): ((cell: Cell) => Item[]) => {
  const days: Item[][][] = [];
  for (const span of spans)
    for (let i = 0; i < span.length; i++) ((days[span.day] ??= [])[span.period + i] ??= []).push(span);
  return ({ day, period }) => days[day]?.[period] ?? NONE;
};

type GroundProps = {
  layout: WeekLayout;
  lookOf?: LookOf;
  blocks: readonly GridBlock[];
  blocksAt: (cell: Cell) => GridBlock[];
};

/** The cells' own looks, then the lessons. */
const Blocks = ({ layout, lookOf, blocks, blocksAt }: GroundProps): ReactElement => {
  const { t } = useTranslation();
  const { week, cells, scale, boxOf, ownTimeOf } = layout;
  const lunch: Look = { title: t('grid.lunch'), ink: 'muted' };
  return (
    <>
      {cells.map((cell) => {
        if (blocksAt(cell).length > 0) return null;
        const kind = cellKind(week, cell);
        const look = lookOf?.(cell) ?? (kind === 'lunch' ? lunch : {});
        const time = kind === 'pastHalfDay' ? undefined : ownTimeOf(cell);
        if (!isVisible(look) && !time) return null;
        const parts = [isVisible(look) ? look : { ink: 'muted' as const }];
        return <Block key={`${cell.day} ${cell.period}`} parts={parts} box={boxOf(cell)!} scale={scale} time={time} />;
      })}
      {inLanes(blocks).map(({ block, lane, lanes }) => {
        const box = boxOf(block);
        return (
          box && (
            <Block
              key={`${block.day} ${block.period} ${lane}`}
              parts={block.parts}
              icons={block.icons}
              isLong={block.length > 1}
              box={{ ...box, x: box.x + (lane * box.width) / lanes, width: box.width / lanes }}
              scale={scale}
              time={ownTimeOf(block)}
            />
          )
        );
      })}
    </>
  );
};

/** From the bottom up: a still grid, blocks, marks, and the spots that take taps. */
export const GridLayers = (props: GridContent & { layout: WeekLayout }): ReactElement => {
  const { layout, lookOf, blocks = NONE, marks = NONE, onPressCell, onPressPeriod } = props;
  const { cells, width, height, scale, boxOf } = layout;
  const placed: (PlacedMark & { label?: string })[] = [];
  const place = (span: Cell, kind?: MarkKind, label?: string): void => {
    const box = kind && boxOf(span);
    if (box) placed.push({ kind, box, label });
  };
  for (const cell of cells) place(cell, lookOf?.(cell)?.outline);
  for (const block of blocks) if (block.isAlert) place(block, 'alert');
  for (const mark of marks) place(mark, mark.kind, mark.label);
  const blocksAt = useMemo(() => byCell(blocks), [blocks]);
  const marksAt = byCell(marks);
  const describe = (cell: Cell): string => {
    const verdict = marksAt(cell).find((mark) => mark.description)?.description;
    const lessons = blocksAt(cell)
      .map((block) => block.description)
      .join('; ');
    return [verdict, lessons].filter(Boolean).join(', ') || descriptionOf(lookOf?.(cell));
  };

  return (
    <BareView kind={styles.frame} style={{ width, height }}>
      <StillGrid layout={layout} />
      <PeriodHeadings layout={layout} onPress={onPressPeriod} />
      <BareView isHidden kind={styles.layer}>
        <Blocks layout={layout} lookOf={lookOf} blocks={blocks} blocksAt={blocksAt} />
        <Marks marks={placed} width={width} height={height} />
        {placed.map(({ label, kind, box }) => {
          const look: Look = { title: label, ink: kind === 'costly' ? 'warning' : 'accent' };
          return !!label && <Block key={`${box.x} ${box.y}`} parts={[look]} box={box} scale={scale} />;
        })}
      </BareView>
      {!scale.isPrinted && <Spots layout={layout} describe={describe} onPress={onPressCell} />}
    </BareView>
  );
};

const styles = StyleSheet.create({
  frame: { position: 'relative', flexShrink: 0 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
