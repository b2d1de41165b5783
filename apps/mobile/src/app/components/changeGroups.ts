import {
  type Changes,
  changesBetween,
  type HolderType,
  type Lesson,
  type Move,
  movesByBlock,
  type SchoolData,
  type Work,
} from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';

import { type FindingGroup, findingsOf } from './FindingList';

export type ListedChanges = Changes & { blocks: Move[][] };

type Timetable = { data: SchoolData; lessons: readonly Lesson[] };

export function* listChanges(before: Timetable, after: Timetable): Work<ListedChanges> {
  const changes = changesBetween(after.data, before.lessons, after.lessons, before.data);
  yield;
  const blocks = movesByBlock(after.data, changes.moves);
  yield;
  return { ...changes, blocks };
}

/** The lessons that differ between two timetables, and the teachers and classes who need a new sheet. */
export const changeGroups = (t: TFunction, words: Wording, changes: ListedChanges): FindingGroup[] => {
  const list = { tone: 'plain', shownAtFirst: 4, isList: true } as const;
  const named = (type: HolderType, ids: readonly string[]): FindingGroup['findings'] =>
    findingsOf(ids, (id) => ({
      text: words.name({ type, id }),
      leadsTo: { to: 'timetable', view: { type, id }, cell: null },
    }));
  const moves = findingsOf(changes.blocks, (block) => words.moves(block)[0]!);
  return [
    { ...list, title: t('compare.lessons'), findings: moves },
    {
      ...list,
      title: t('compare.teachers'),
      findings: named('teacher', changes.teacherIds),
      section: t('compare.newSheets'),
    },
    { ...list, title: t('compare.classes'), findings: named('class', changes.classIds) },
  ];
};
