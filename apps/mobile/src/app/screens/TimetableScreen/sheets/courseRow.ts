import { type SchoolData, teacherIdsOf, type Waiting } from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';

import { detailLine } from '../../../records/detailLine';
import { findById } from '../../../records/findById';

/** How lessons that are still to place look in a list. */
export const courseRow = (
  t: TFunction,
  words: Wording,
  data: SchoolData,
  { requirementId, requirementIds, length, count, roomId }: Waiting & { roomId?: string | null },
): { title: string; detail: string; color?: string; value: string } => {
  const courses = requirementIds.map((id) => findById(data.requirements, id)!);
  const teachers = courses.flatMap(teacherIdsOf).map((id) => words.name({ type: 'teacher', id }));
  return {
    title: words.block(requirementId, length),
    detail: detailLine(teachers.join(', '), roomId && words.name({ type: 'room', id: roomId })),
    color: findById(data.subjects, courses[0]!.subjectId)?.color,
    value: t('timetable.hoursLeft', { count: count * length }),
  };
};

export const keyOfWaiting = ({ requirementId, length }: Waiting): string => `${requirementId} ${length}`;
