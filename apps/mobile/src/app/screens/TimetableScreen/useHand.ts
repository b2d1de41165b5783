import {
  type Cell,
  type ChainGoal,
  type Edit,
  findChains,
  type Lesson,
  type Verdict,
  verdictsFor,
  verdictsForUnplaced,
  type View,
} from '@school-timetable/timetable';
import { useMemo, useState } from 'react';

import { useSchoolData, useWork } from '../../stores';
import { isSameCell } from './cells';

/** A placed lesson is known by its place in `lessons`, so it is let go of when they change. */
export type Held = { requirementId: string; placed?: { index: number; lessons: readonly Lesson[] } };

export type Holding = {
  requirementId: string;
  /** Null for a lesson that is not placed yet. */
  index: number | null;
  verdicts: Verdict[];
  fitsSomewhere: boolean;
  /** The blocked cell that was last tapped. */
  refused: (Verdict & { kind: 'refused' }) | null;
  /** The ways to make room, while `isSeeking`: undefined until the search ends. */
  chains: Edit[] | undefined;
  isSeeking: boolean;
};

export type Hand = { holding: Holding | null; hold: (held: Held | null) => void; tryCell: (cell: Cell) => void };

export const heldLesson = (lessons: readonly Lesson[], index: number): Held => ({
  requirementId: lessons[index]!.requirementId,
  placed: { index, lessons },
});

/** The lesson that the user is moving or placing, and what each cell would say to it. */
export const useHand = (lessons: readonly Lesson[], view: View | null, isLocked: boolean): Hand => {
  const data = useSchoolData();
  const [held, setHeld] = useState<Held | null>(null);
  const [tried, setTried] = useState<{ cell: Cell; lessons: readonly Lesson[] } | null>(null);

  const verdicts = useMemo(() => {
    if (!held || !view || isLocked) return [];
    if (!held.placed) return verdictsForUnplaced(data, lessons, held.requirementId);
    return held.placed.lessons === lessons ? verdictsFor(data, lessons, held.placed.index, view) : [];
  }, [data, lessons, view, held, isLocked]);
  const fitsSomewhere = verdicts.some((verdict) => 'edit' in verdict);
  const verdict = tried?.lessons === lessons ? verdicts.find(({ cell }) => isSameCell(cell, tried.cell)) : undefined;
  const refused = verdict?.kind === 'refused' ? verdict : null;

  const search = useMemo(() => {
    if (!held || verdicts.length === 0 || (!refused && (fitsSomewhere || held.placed))) return null;
    const goal: ChainGoal = held.placed
      ? { kind: 'move', index: held.placed.index, cell: refused!.cell }
      : { kind: 'place', requirementId: held.requirementId, cell: refused?.cell };
    return () => findChains(data, lessons, goal);
  }, [data, lessons, held, verdicts, refused, fitsSomewhere]);
  const chains = useWork(search);

  const index = held?.placed?.index ?? null;
  return {
    holding:
      held && verdicts.length > 0
        ? { requirementId: held.requirementId, index, verdicts, fitsSomewhere, refused, chains, isSeeking: !!search }
        : null,
    hold: (next) => {
      setHeld(next);
      setTried(null);
    },
    tryCell: (cell) => setTried({ cell, lessons }),
  };
};
