import {
  type Cell,
  classIdsOf,
  type HolderType,
  type Move,
  type SchoolData,
  teacherIdsOf,
  type View,
} from '@school-timetable/timetable';

type Course = { requirementId: string; roomId?: string | null };

const holdersOf = (data: SchoolData, { requirementId, roomId }: Course): Record<HolderType, string[]> => {
  const course = data.requirements.find(({ id }) => id === requirementId);
  return {
    class: course ? classIdsOf(course, data.classes) : [],
    teacher: course ? teacherIdsOf(course) : [],
    room: roomId ? [roomId] : [],
  };
};

/** A week that shows a course: the present one if it does, or else one of its type. */
export const viewShowing = (data: SchoolData, course: Course, present: View | null): View | null => {
  const holders = holdersOf(data, course);
  if (present && holders[present.type].includes(present.id)) return present;
  const type = [present?.type ?? 'class', 'class' as const, 'teacher' as const].find((each) => holders[each][0]);
  return type ? { type, id: holders[type][0]! } : present;
};

/** The week and the cell where the first of these moves ends. */
export const placeOfMoves = (
  data: SchoolData,
  [first]: readonly Move[],
  present: View | null,
): { view: View | null; cell: Cell | null } => {
  if (!first) return { view: present, cell: null };
  const lesson = first.kind === 'remove' ? first.from : first.to;
  return { view: viewShowing(data, lesson, present), cell: { day: lesson.day, period: lesson.period } };
};
