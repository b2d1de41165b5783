import { memo, type ReactElement } from 'react';

import { type Tone, useTheme } from '../styles/theme';
import { Strokes } from './Strokes';

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Strokes on a 24 by 24 square. */
const STROKES = {
  menu: 'M4 6h16M4 12h16M4 18h16',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9l6 6 6-6',
  up: 'M6 15l6-6 6 6',
  close: 'M6 6l12 12M18 6L6 18',
  add: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  unchosen: ring(12, 12, 8),
  chosen: ring(12, 12, 8) + ring(12, 12, 3.2) + ring(12, 12, 2) + ring(12, 12, 0.8),
  more: ring(5, 12, 0.8) + ring(12, 12, 0.8) + ring(19, 12, 0.8),
  search: `${ring(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  copy: 'M9 9h11v11H9zM15 9V4H4v11h5',
  warning: 'M12 4l9.5 16h-19zM12 10v4.5M12 17.2v.1',
  info: `${ring(12, 12, 9)}M12 11v6M12 7.5v.1`,
  clock: `${ring(12, 12, 9)}M12 7v5l3.5 2`,
  offline: 'M7 18a4.5 4.5 0 0 1-.5-9A6 6 0 0 1 18 10a4 4 0 0 1-.5 8zM4 4l16 17',
  lock: 'M5 11h14v9H5zM8 11V8a4 4 0 0 1 8 0v3',
  unlock: 'M5 11h14v9H5zM8 11V8a4 4 0 0 1 7.7-1.5',
  undo: 'M8 5L4 9l4 4M4 9h10a5 5 0 0 1 0 10h-4',
  redo: 'M16 5l4 4-4 4M20 9H10a5 5 0 0 0 0 10h4',
  swap: 'M7 4L3 8l4 4M3 8h15M17 12l4 4-4 4M21 16H6',
  pin: 'M8 4h8M9.5 4v6L6 14h12l-3.5-4V4M12 14v7',
  share: 'M12 15V3M8 7l4-4 4 4M8 11H5v10h14V11h-3',
  import: 'M12 3v12M8 11l4 4 4-4M5 15v6h14v-6',
  show: `M2.5 12c4.5-8.5 14.5-8.5 19 0-4.5 8.5-14.5 8.5-19 0${ring(12, 12, 3)}`,
  hide: `M2.5 12c4.5-8.5 14.5-8.5 19 0-4.5 8.5-14.5 8.5-19 0${ring(12, 12, 3)}M4 4l16 16`,
  mail: 'M3 5h18v14H3zM3 6l9 7 9-7',
  star: 'M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z',
  school: 'M3 20V11h4M17 11h4v9M2 20h20M7 20V8l5-4 5 4v12M10.5 20v-4h3v4M12 10v.1',
  dashboard: 'M4 4h7v9H4zM4 16h7v4H4zM14 4h6v4h-6zM14 11h6v9h-6z',
  timetable: 'M3 4h18v16H3zM3 9h18M3 14.5h18M9 4v16M15 4v16',
  week: 'M4 6h16v14H4zM4 11h16M8 3v5M16 3v5',
  generate: 'M13 3L5 13.5h6L10 21l9-11h-6.5z',
  versions: 'M12 4l9 4.5-9 4.5-9-4.5zM3 12.5l9 4.5 9-4.5M3 16.5l9 4.5 9-4.5',
  settings: `M4 7h8M17 7h3M4 17h3M12 17h8${ring(14.5, 7, 2.5)}${ring(9.5, 17, 2.5)}`,
  class: `${ring(9, 8.5, 3.5)}M2.5 20a6.5 6 0 0 1 13 0M15.5 5.2a3.5 3.5 0 0 1 0 6.6M18 14.7a6 6 0 0 1 3.5 5.3`,
  teacher: `${ring(12, 8, 4)}M4.5 20a7.5 6 0 0 1 15 0`,
  subject: 'M12 6.5C10 5 7 4.5 3 5v13c4-.5 7 0 9 1.5 2-1.5 5-2 9-1.5V5c-4-.5-7 0-9 1.5v13',
  room: 'M3 21h18M6 21V3h12v18M14.5 12v1',
};

export type IconName = keyof typeof STROKES;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

const Drawing = ({ name, size = 22, tone = 'plain', color }: Props): ReactElement => {
  const theme = useTheme();
  const weight = size < 16 ? 2.4 : size > 40 ? 1 : 1.6;
  return <Strokes path={STROKES[name]} size={size} color={color ?? theme.ink[tone]} weight={weight} />;
};

export const Icon = memo(Drawing);
