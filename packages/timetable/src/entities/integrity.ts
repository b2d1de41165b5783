import { findSplitFault, fixedTimesOf, lengthsOf } from './courses';
import { nameKey } from './names';
import { LIST_OF, type Requirement, type SchoolData } from './records';

/** `position` is the later record's place in the list, `firstPosition` that of the one it repeats. */
type Repeat = { position: number; firstPosition: number };

export const findRepeats = (keys: readonly string[]): Repeat[] => {
  if (new Set(keys).size === keys.length) return [];
  const seenAt = new Map<string, number>();
  return keys.flatMap((key, position) => {
    const firstPosition = seenAt.get(key);
    if (firstPosition !== undefined) return [{ position, firstPosition }];
    seenAt.set(key, position);
    return [];
  });
};

export const findRepeatedNames = (records: readonly { name: string }[]): Repeat[] =>
  findRepeats(records.map((record) => nameKey(record.name)));

/** The fields in which a course names other records. The last two hold lists. */
export const COURSE_REFERENCES = {
  classId: 'class',
  subjectId: 'subject',
  teacherId: 'teacher',
  roomId: 'room',
  sharedWith: 'class',
  coTeacherIds: 'teacher',
} as const;

type ReferenceField = keyof typeof COURSE_REFERENCES;

export type Reference = { field: ReferenceField; type: (typeof COURSE_REFERENCES)[ReferenceField]; id: string };

const REFERENCE_FIELDS = Object.keys(COURSE_REFERENCES) as ReferenceField[];

export const referencesOf = (course: Requirement): Reference[] =>
  REFERENCE_FIELDS.flatMap((field) =>
    [course[field] ?? []].flat().map((id) => ({ field, type: COURSE_REFERENCES[field], id })),
  );

/** The requirement at `position` points at a record that is not there. */
type DanglingReference = Reference & { position: number };

export const findDanglingReferences = (data: Omit<SchoolData, 'school'>): DanglingReference[] => {
  const { requirements } = data;
  const dangling: DanglingReference[] = [];
  // Field by field, which is several times as fast as `referencesOf` on an interpreter.
  for (const field of REFERENCE_FIELDS) {
    const type = COURSE_REFERENCES[field];
    const ids = new Set(data[LIST_OF[type]].map((record) => record.id));
    for (let position = 0; position < requirements.length; position++) {
      const named = requirements[position]![field];
      if (!named || ids.has(named as string)) continue;
      for (const id of typeof named === 'string' ? [named] : named) {
        if (!ids.has(id)) dangling.push({ position, field, type, id });
      }
    }
  }
  return dangling.sort((a, b) => a.position - b.position);
};

/** The course at `position` cannot run together with the one at `firstPosition`, because of its `field`. */
export type TogetherMismatch = Repeat & { field: 'weeklyHours' | 'longLessons' | 'fixed' };

export const findTogetherMismatches = (courses: readonly Requirement[]): TogetherMismatch[] => {
  const matched = new Map<string, { firstPosition: number; partners: Requirement[] }>();
  const mismatches: TogetherMismatch[] = [];
  courses.forEach((course, position) => {
    if (!course.togetherId) return;
    const set = matched.get(course.togetherId);
    if (!set) return matched.set(course.togetherId, { firstPosition: position, partners: [course] });
    const { firstPosition, partners } = set;
    const first = partners[0]!;
    const differ = (field: TogetherMismatch['field']): unknown => mismatches.push({ position, firstPosition, field });
    if (course.weeklyHours !== first.weeklyHours) differ('weeklyHours');
    else if (lengthsOf(course).join() !== lengthsOf(first).join()) differ('longLessons');
    else if (course.fixed && findSplitFault(first, [...fixedTimesOf(partners), ...course.fixed])) differ('fixed');
    else partners.push(course);
  });
  return mismatches;
};
