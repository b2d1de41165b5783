import { type Changes, type HolderType, movesByBlock, type SchoolData } from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';

import { type FindingGroup, findingsOf } from './FindingList';

/** The lessons that differ between two timetables, and the teachers and classes who need a new sheet. */
export const changeGroups = (t: TFunction, words: Wording, data: SchoolData, changes: Changes): FindingGroup[] => {
  const list = { tone: 'plain', shownAtFirst: 4, isList: true } as const;
  const named = (type: HolderType, ids: readonly string[]): FindingGroup['findings'] =>
    findingsOf(ids, (id) => ({
      text: words.name({ type, id }),
      leadsTo: { to: 'timetable', view: { type, id }, cell: null },
    }));
  const moves = findingsOf(movesByBlock(data, changes.moves), (block) => words.moves(block)[0]!);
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
