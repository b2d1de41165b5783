import type { SchoolData } from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';

import { detailLine } from '../../../records/detailLine';
import { findById } from '../../../records/findById';

type Course = { requirementId: string; hours: number; roomId?: string | null };

/** How a course with hours still to place looks in a list. */
export const courseRow = (
  t: TFunction,
  words: Wording,
  data: SchoolData,
  { requirementId, hours, roomId }: Course,
): { title: string; detail: string; color?: string; value: string } => {
  const { subjectId, teacherId } = findById(data.requirements, requirementId)!;
  return {
    title: words.requirement(requirementId),
    detail: detailLine(
      words.name({ type: 'teacher', id: teacherId }),
      roomId && words.name({ type: 'room', id: roomId }),
    ),
    color: findById(data.subjects, subjectId)?.color,
    value: t('timetable.hoursLeft', { count: hours }),
  };
};
