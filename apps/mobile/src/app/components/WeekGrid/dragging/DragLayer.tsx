import type { Cell } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../../styles/theme';
import { BareView } from '../bare';
import { Block } from '../Block';
import { type Box, covers, type GridBlock, type Point, type Scale, type Span } from '../look';
import { frameOf } from '../shapes';
import type { Viewport } from './createViewport';
import { TouchArea } from './TouchArea';
import { SLOP, type TouchAreaProps } from './touches';

/** The week under a point: the only one, or one row of the whole school. */
export type Track = {
  blocks: readonly GridBlock[];
  boxOf: (span: Span) => Box | null;
  cellAt: (point: Point) => Cell | null;
  onLift: (cell: Cell) => void;
};

type Drag = { track: Track; block: GridBlock; grabbed: Cell; start: Point; point: Point; hasMoved: boolean };

const grab = (track: Track | null, point: Point): Drag | null => {
  const grabbed = track?.cellAt(point);
  // Of lessons that clash, the last is the one that does not count.
  const block = grabbed && track?.blocks.filter((each) => covers(each, grabbed)).pop();
  return track && block ? { track, block, grabbed, start: point, point, hasMoved: false } : null;
};

/** A long lesson lands with the period that was grabbed under the finger, as far as the day allows. */
const landingOf = ({ track, block, grabbed, point }: Drag): Cell | null => {
  const cell = track.cellAt(point);
  return cell && { day: cell.day, period: Math.max(1, cell.period - grabbed.period + block.period) };
};

const Carried = ({ drag, scale }: { drag: Drag; scale: Scale }): ReactElement => {
  const { ink } = useTheme();
  const { track, block, start, point } = drag;
  const { x, y, width, height } = track.boxOf(block)!;
  const landing = landingOf(drag);
  const target = landing && track.boxOf({ ...landing, length: block.length });
  const [left, top] = [x + point.x - start.x, y + point.y - start.y].map(Math.round);
  const transform = `translateX(${left}px) translateY(${top}px) scale(0.85)`;
  return (
    <BareView isHidden isSealed kind={styles.layer}>
      {target && <BareView kind={styles.target} style={{ ...frameOf(target), borderColor: ink.plain }} />}
      <BareView kind={styles.carried} style={{ width, height, transform }}>
        <Block parts={block.parts} box={{ x: 0, y: 0, width, height }} scale={scale} isLong={height > width} />
      </BareView>
    </BareView>
  );
};

type Props = Pick<TouchAreaProps, 'onTap' | 'hasButtons' | 'children'> & {
  trackAt: (point: Point) => Track | null;
  /** With the cell where the lesson would start, or null off the grid. */
  onAim?: (cell: Cell | null) => void;
  /** Likewise. A lesson that is only held is not dropped. */
  onDrop: (cell: Cell | null) => void;
  viewport: Viewport;
  scale: Scale;
};

/** Lets the blocks under it be dragged. A drag redraws only the carried block, and scrolls at the edges. */
export const DragLayer = ({ trackAt, onAim, onDrop, viewport, scale, children, ...taps }: Props): ReactElement => {
  const [shown, setShown] = useState<Drag | null>(null);
  // A drop can come before the last move is drawn.
  const latest = useRef<Drag>(null);
  const hasMoved = !!shown?.hasMoved;
  useEffect(() => {
    if (!hasMoved) return;
    let frame: number;
    const follow = (): void => {
      const drag = latest.current;
      const point = drag && viewport.nudge(drag.point);
      if (drag && point && point !== drag.point) latest.current = { ...drag, point };
      setShown(latest.current);
      if (latest.current) onAim?.(landingOf(latest.current));
      frame = requestAnimationFrame(follow);
    };
    frame = requestAnimationFrame(follow);
    return () => cancelAnimationFrame(frame);
  }, [hasMoved, viewport, onAim]);

  const lift = (point: Point): void => {
    latest.current = grab(trackAt(point), point);
    latest.current?.track.onLift(latest.current.grabbed);
  };
  const move = (point: Point): void => {
    const drag = latest.current;
    if (!drag || (!drag.hasMoved && Math.hypot(point.x - drag.start.x, point.y - drag.start.y) < SLOP)) return;
    latest.current = { ...drag, point, hasMoved: true };
    if (!drag.hasMoved) setShown(latest.current);
  };
  const drop = (isCancelled: boolean): void => {
    const drag = latest.current;
    latest.current = null;
    setShown(null);
    if (drag?.hasMoved) onDrop(isCancelled ? null : landingOf(drag));
  };
  return (
    <TouchArea {...taps} canLift={(point) => !!grab(trackAt(point), point)} onLift={lift} onMove={move} onDrop={drop}>
      {children}
      {shown && <Carried drag={shown} scale={scale} />}
    </TouchArea>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  target: { position: 'absolute', borderWidth: 2, borderStyle: 'dashed' },
  // A browser then moves it without painting the grid again.
  carried: { position: 'absolute', opacity: 0.9, willChange: 'transform' } as ViewStyle,
});
