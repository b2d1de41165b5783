import type { Cell, Verdict } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import type { Hand } from '../../../usecases/editor/hand';
import type { GridBlock, GridMark } from '../../components/WeekGrid';
import { covers } from '../../components/WeekGrid/look';

const markOfVerdict = (
  t: TFunction,
  verdict: Verdict,
  isTaken: boolean,
): Pick<GridMark, 'kind' | 'label' | 'description'> => {
  // Another lesson of the same course: changing places with it would change nothing.
  if (verdict.kind === 'current') return { kind: 'faded' };
  if (verdict.kind === 'refused') return { kind: 'blocked', description: t('timetable.blocked') };
  const { gapsOpened, gapsClosed } = verdict.edit.effect;
  const opensGap = gapsOpened > gapsClosed && t('timetable.leavesGap');
  const state = t(verdict.kind === 'swap' ? 'timetable.swap' : 'timetable.free');
  const description = opensGap ? `${state}, ${opensGap}` : state;
  if (verdict.kind === 'swap') return { kind: 'swap', description };
  // A long lesson may start in its own second period, whose words stay in sight.
  return isTaken
    ? { kind: 'focus', description }
    : { kind: opensGap ? 'costly' : 'free', label: description, description };
};

/** With a lesson in hand, only the cells where it can start stay bright. Otherwise the chosen cell is outlined. */
export const marksOf = (
  t: TFunction,
  blocks: readonly GridBlock[],
  hand: Hand | null,
  chosen: Cell | null,
): GridMark[] => {
  if (!hand) {
    if (!chosen) return [];
    const { day, period, length } = blocks.find((block) => covers(block, chosen)) ?? { ...chosen, length: 1 };
    return [{ day, period, length, kind: 'chosen' }];
  }
  const { from, length, verdicts, refused } = hand;
  const held = from && { day: from.day, period: from.period, length };
  const marks = verdicts.flatMap((verdict): GridMark[] => {
    const { day, period } = verdict.cell;
    if (held && covers(held, verdict.cell) && !('edit' in verdict)) return [];
    const isTaken = blocks.some((block) => covers(block, verdict.cell));
    return [{ day, period, length: 1, ...markOfVerdict(t, verdict, isTaken) }];
  });
  if (held) marks.push({ ...held, kind: 'chosen' });
  if (refused) marks.push({ ...refused.cell, length, kind: 'alert' });
  return marks;
};
