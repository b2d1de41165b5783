// FlashList lays a browser's page out several times to place its rows. Here they simply flow, between two spacers.
import { memo, type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { cssOf } from '../../web/styles';
import { useScrollerFocus } from '../../web/useScrollerFocus';
import type { LongListProps } from './LongList';

/** Stands for a row that has not been drawn yet. */
const USUAL_HEIGHT = 58;
/** The bars above and below a list take at least this much of the window. */
const BARS_HEIGHT = 150;
/** The drawn part ends at a multiple of this, and at least this far out of sight. */
const STRIDE = 200;

/** The part of the list to draw, and the heights of the rows that have been drawn, by key. */
type Drawn = { from: number; to: number; heights: ReadonlyMap<string, number> };

const measured = (drawn: Drawn, scroller: HTMLElement, rows: HTMLElement): Drawn => {
  const top = scroller.scrollTop - rows.offsetTop;
  const from = Math.max(0, Math.floor(top / STRIDE - 1) * STRIDE);
  const to = Math.ceil((top + scroller.clientHeight) / STRIDE + 1) * STRIDE;
  const changed = [...rows.querySelectorAll<HTMLElement>(':scope > [data-key]')]
    .map((row) => [row.dataset.key!, row.getBoundingClientRect().height] as const)
    .filter(([key, height]) => drawn.heights.get(key) !== height);
  if (changed.length === 0) return from === drawn.from && to === drawn.to ? drawn : { ...drawn, from, to };
  return { from, to, heights: new Map([...drawn.heights, ...changed]) };
};

type RowProps<Item> = Pick<LongListProps<Item>, 'renderRow'> & { id: string; item: Item; index: number };

const PlainRow = <Item,>({ id, item, index, renderRow }: RowProps<Item>): ReactElement => (
  <div data-key={id} className={cssOf([styles.row$raw])[0]}>
    {renderRow(item, index)}
  </div>
);
const Row = memo(PlainRow) as typeof PlainRow;

/** The browser keeps the rows in sight still when those above turn out taller, provided that it goes by a row. */
const Spacer = ({ height }: { height: number }): ReactElement => <div style={{ height, overflowAnchor: 'none' }} />;

export const LongList = <Item,>(props: LongListProps<Item>): ReactElement => {
  const { items, keyOf, renderRow, header, footer, takenHeight = BARS_HEIGHT, ref } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const focus = useScrollerFocus(scroller);
  const rows = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<Drawn>({ from: 0, to: window.innerHeight - takenHeight, heights: new Map() });

  const keys = items.map(keyOf);
  const tops = [0];
  keys.forEach((key, i) => tops.push(tops[i]! + (drawn.heights.get(key) ?? USUAL_HEIGHT)));
  const placeAt = (y: number): number => {
    const next = tops.findIndex((top) => top > y);
    return next < 0 ? items.length : Math.max(0, next - 1);
  };
  const [first, end] = [placeAt(drawn.from), Math.min(items.length, placeAt(drawn.to) + 1)];

  useEffect(() => {
    const [outer, inner] = [scroller.current!, rows.current!];
    const follow = (): void =>
      setDrawn((last) => (outer.checkVisibility?.() === false ? last : measured(last, outer, inner)));
    // What is in sight is shown before what lies beyond is drawn.
    const sizes = new ResizeObserver(() => requestAnimationFrame(follow));
    [outer, inner].forEach((element) => sizes.observe(element));
    // React would draw the rows a frame late, which leaves a fast scroll blank.
    const followAtOnce = (): void => flushSync(follow);
    // A browser would stop at what was taken for the end before the last rows were drawn.
    const goToEnd = (event: KeyboardEvent): void => {
      if (event.key !== 'End' || (event.target as Element).matches('input, select, textarea')) return;
      event.preventDefault();
      for (let end = 0; end < outer.scrollHeight; followAtOnce()) outer.scrollTop = end = outer.scrollHeight;
    };
    outer.addEventListener('scroll', followAtOnce);
    outer.addEventListener('keydown', goToEnd);
    return () => {
      sizes.disconnect();
      outer.removeEventListener('scroll', followAtOnce);
      outer.removeEventListener('keydown', goToEnd);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => {
      if (drawn.from > 0) setDrawn({ ...drawn, from: 0, to: drawn.to - drawn.from });
      scroller.current!.scrollTop = 0;
    },
    scrollTo: (index) => {
      const { scrollTop, clientHeight } = scroller.current!;
      const [top, bottom] = [index, index + 1].map((edge) => rows.current!.offsetTop + tops[edge]!);
      if (top! < scrollTop || bottom! > scrollTop + clientHeight)
        scroller.current!.scrollTop = top! - 0.3 * clientHeight;
    },
  }));

  return (
    <div ref={scroller} {...focus} className={cssOf([styles.scroller])[0]}>
      {header && <View>{header}</View>}
      <div ref={rows}>
        <Spacer height={tops[first]!} />
        {keys.slice(first, end).map((key, i) => (
          <Row key={key} id={key} item={items[first + i]!} index={first + i} renderRow={renderRow} />
        ))}
        <Spacer height={tops[items.length]! - tops[end]!} />
      </div>
      {footer && <View>{footer}</View>}
    </div>
  );
};

const styles = StyleSheet.create({
  scroller: {
    flex: 1,
    minHeight: 0,
    overflowX: 'hidden',
    overflowY: 'auto',
    position: 'relative',
    outlineStyle: 'none',
  },
  row$raw: { display: 'flex', flexDirection: 'column' },
} as Record<string, object>);
