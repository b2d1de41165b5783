import { type CSSProperties, type FocusEvent, type ReactElement, useImperativeHandle, useRef } from 'react';

import { useScrollerFocus } from '../../../web/useScrollerFocus';
import { useTheme } from '../../styles/theme';
import type { TwoWayProps } from './twoWays';

/** A browser scrolls both ways at once, and holds sticky headings still by itself. */
export const TwoWayScroller = ({ ref, ...props }: TwoWayProps): ReactElement => {
  const { width, height, leftWidth, topHeight, corner, top, left, onScroll, children } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const focus = useScrollerFocus(scroller);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x, y }) => scroller.current?.scrollTo(x, y) }));
  // A browser takes a heading that lies under the corner to be in sight.
  const uncover = ({ target }: FocusEvent, edge: 'left' | 'top', covered: number): void => {
    const offset = target.getBoundingClientRect()[edge] - scroller.current!.getBoundingClientRect()[edge];
    if (offset < covered && target.matches(':focus-visible')) scroller.current!.scrollBy({ [edge]: offset - covered });
  };
  const heading: CSSProperties = { position: 'sticky', zIndex: 1, display: 'grid', background: useTheme().page };
  const gridTemplate = `${topHeight}px ${height}px / ${leftWidth}px ${width}px`;
  return (
    <div
      ref={scroller}
      {...focus}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        contain: 'strict',
        outline: 'none',
        overflowAnchor: 'none',
        willChange: 'scroll-position',
      }}
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
    >
      <div style={{ display: 'grid', gridTemplate, width: leftWidth + width }}>
        <div style={{ ...heading, top: 0, left: 0, zIndex: 2 }}>{corner}</div>
        <div style={{ ...heading, top: 0 }} onFocus={(event) => uncover(event, 'left', leftWidth)}>
          {top}
        </div>
        <div style={{ ...heading, left: 0 }} onFocus={(event) => uncover(event, 'top', topHeight)}>
          {left}
        </div>
        {children}
      </div>
    </div>
  );
};
