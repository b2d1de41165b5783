import {
  type Cell,
  type Edit,
  removalOf,
  type Repair,
  type SchoolData,
  type TimetableVersion,
  type View,
  type WeekView,
  weekView,
} from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Routes } from '../../navigation/routes';
import { type Follow, useFollow } from '../../navigation/useFollow';
import { useSchoolData } from '../../stores';
import { useWording } from '../../translations/useWording';
import { isSameCell, lessonsAt } from './cells';
import { type Editor, type Refusal, useEditor } from './useEditor';
import { heldLesson, type Holding, useHand } from './useHand';
import { useView, type Viewing } from './useView';

export type OpenSheet =
  { name: 'lesson' | 'fill'; cell: Cell } | { name: 'chains' | 'unplaced' | 'problems' | 'repair' | 'report' };

/** What was just done or pointed out. */
type Note = { text: string; cell?: Cell | null };

/** All that the screen shows, and all that the user can do on it. */
export type Workspace = Pick<Editor, 'version' | 'undo' | 'redo' | 'failure'> & {
  viewing: Viewing;
  week: WeekView | null;
  words: Wording;
  holding: Holding | null;
  sheet: OpenSheet | null;
  note: Note | null;
  open: (sheet: OpenSheet | null) => void;
  pressCell: (cell: Cell) => void;
  /** Picks up the cell's lesson, to be moved or removed. */
  holdCell: (cell: Cell) => void;
  /** Shows a week, and says something of it or of one of its cells. */
  jump: (view: View, note?: Note) => void;
  follow: Follow;
  pickUp: (index: number) => void;
  pickUnplaced: (requirementId: string, view: View) => void;
  letGo: () => void;
  apply: (edit: Edit) => void;
  remove: (index: number) => void;
  applyRepair: (repair: Repair) => void;
};

const noteOf = (t: TFunction, words: Wording, edit: Edit): Note => {
  const { moves } = edit;
  const move = moves[0]!;
  const { requirementId, day, period } = move.kind === 'remove' ? move.from : move.to;
  const done = t(`timetable.done.${move.kind}`, {
    lesson: words.requirement(requirementId),
    cell: words.cell({ day, period }),
  });
  const others = moves.length > 1 && t('timetable.done.others', { count: moves.length - 1 });
  const effect = move.kind !== 'remove' && words.effect(edit);
  const text = [done, others, effect && `${effect}.`].filter(Boolean).join(' ');
  return { text, cell: move.kind === 'remove' ? null : { day, period } };
};

export const useWorkspace = (stored: TimetableVersion, params: Routes['Timetable']): Workspace => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const followElsewhere = useFollow();
  const editor = useEditor(stored);
  const { version } = editor;
  const { lessons } = version;
  const isLocked = version.status === 'locked';
  const words = useWording(lessons);
  const viewing = useView(params?.view);
  const { view } = viewing;
  const week = useMemo(() => view && weekView(data, lessons, view), [data, lessons, view]);
  const { holding, hold, tryCell } = useHand(lessons, view, isLocked);
  const [sheet, open] = useState<OpenSheet | null>(params?.sheet ? { name: params.sheet } : null);
  const [said, setSaid] = useState<{ note: Note | null; data: SchoolData }>({
    note: params?.note ? { text: params.note, cell: params.cell } : null,
    data,
  });
  // What was said may no longer be true once the school has changed.
  const note = said.data === data ? said.note : null;
  const setNote = (next: Note | null): void => setSaid({ note: next, data });

  const settle = (next: Note | null): void => {
    open(null);
    hold(null);
    setNote(next);
  };
  const conclude = (refusal: Refusal, done: Note): void => settle(refusal ? { text: words.notApplied(refusal) } : done);

  const apply = (edit: Edit): void => {
    const isPlacing = holding?.index === null;
    conclude(editor.apply(edit), noteOf(t, words, edit));
    // The next hour of the same course stays in hand.
    const hoursLeft = week?.unplaced.find(({ requirementId }) => requirementId === holding?.requirementId)?.hours ?? 0;
    if (isPlacing && hoursLeft > 1) hold({ requirementId: holding.requirementId });
  };

  const pressCell = (cell: Cell): void => {
    if (holding) {
      const verdict = holding.verdicts.find((each) => isSameCell(each.cell, cell));
      if (verdict?.kind === 'refused') tryCell(cell);
      else if (verdict && 'edit' in verdict) apply(verdict.edit);
      else settle(null);
    } else if (week && lessonsAt(week, cell).length > 0) open({ name: 'lesson', cell });
    else if (isLocked) setNote({ text: words.notApplied('locked') });
    else open({ name: 'fill', cell });
  };

  const pickUp = (index: number): void => {
    settle(null);
    hold(heldLesson(lessons, index));
  };

  const holdCell = (cell: Cell): void => {
    // Of lessons that clash, the last is the one that does not count.
    const shown = week && lessonsAt(week, cell).slice(-1)[0];
    if (isLocked) setNote({ text: words.notApplied('locked') });
    else if (shown) pickUp(shown.index);
  };

  const jump = (to: View, next?: Note): void => {
    viewing.show(to);
    settle(next ?? null);
    // A lesson outside the week has no cell to tap, so it is put in the user's hand.
    const stranded = weekView(data, lessons, to).outsideWeek.find(({ lesson }) => isSameCell(lesson, next?.cell));
    if (stranded) hold(heldLesson(lessons, stranded.index));
  };

  const travel = (step: (() => void) | null, text: string): (() => void) | null =>
    step &&
    (() => {
      step();
      settle({ text });
    });

  return {
    version,
    failure: editor.failure,
    viewing: {
      ...viewing,
      show: (next) => {
        viewing.show(next);
        settle(null);
      },
    },
    week,
    words,
    holding,
    sheet,
    note,
    open,
    pressCell,
    holdCell,
    jump,
    follow: (destination, finding) =>
      destination.to === 'timetable'
        ? jump(destination.view, { text: finding.text, cell: destination.cell })
        : followElsewhere(destination, finding),
    pickUp,
    pickUnplaced: (requirementId, to) => {
      jump(to);
      hold({ requirementId });
    },
    letGo: () => settle(null),
    apply,
    remove: (index) => apply(removalOf(data, lessons, index)),
    applyRepair: (repair) => conclude(editor.applyRepair(repair), { text: t('timetable.done.repair') }),
    undo: travel(editor.undo, t('timetable.done.undo')),
    redo: travel(editor.redo, t('timetable.done.redo')),
  };
};
