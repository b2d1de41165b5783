import {
  cachedByIdentity,
  defaultMaximum,
  lookAlikeKey,
  nextColor,
  type Requirement,
  type SchoolData,
  shortCodeFor,
  teacherSchema,
} from '@school-timetable/timetable';

import type { RecordToSave } from '../../usecases/createRecordActions';
import { teacherInTwoPlaces } from '../../usecases/records/courses';
import { faultsOf } from '../forms/resolverFor';
import { NEW_RECORD } from '../navigation/routes';
import { i18n } from '../translations/i18n';
import { findById } from './findById';

type Named = { id: string; name: string };

/** A record that the user picks, or names on the spot while `id` is `NEW_RECORD`. */
export type Picked = { id: string; name: string };

const keyOf = cachedByIdentity(({ name }: Named) => lookAlikeKey(name));

export const findByName = <Shape extends Named>(records: readonly Shape[], name: string): Shape | undefined => {
  const key = lookAlikeKey(name);
  return records.find((record) => keyOf(record) === key);
};

/** What is wrong with the name of a subject or teacher that is being named on the spot. */
export const nameFault = ({ id, name }: Picked): string | undefined => {
  if (id !== NEW_RECORD) return undefined;
  if (lookAlikeKey(name) === '') return i18n.t('faults.required');
  return faultsOf(teacherSchema.shape.name.safeParse(name).error)[''] || undefined;
};

export type Naming = {
  subjectId: (picked: Picked) => string;
  teacherId: (picked: Picked) => string;
  /** The records that were named so far, to be saved first. */
  added: RecordToSave[];
};

/** Turns what was picked into ids. A name that exists already means that record. */
export const startNaming = (data: SchoolData, newId: () => string): Naming => {
  const subjects = [...data.subjects];
  const teachers = [...data.teachers];
  const added: RecordToSave[] = [];
  const idOf = (records: readonly Named[], { id, name }: Picked, add: (named: Named) => void): string => {
    if (id !== NEW_RECORD) return id;
    const known = findByName(records, name);
    if (known) return known.id;
    const named = { id: newId(), name: name.trim() };
    add(named);
    return named.id;
  };
  return {
    added,
    subjectId: (picked) =>
      idOf(subjects, picked, (named) => {
        const record = { ...named, color: nextColor(subjects), requiresRoomType: null };
        subjects.push(record);
        added.push({ type: 'subject', record });
      }),
    teacherId: (picked) =>
      idOf(teachers, picked, (named) => {
        const shortCode = shortCodeFor(named.name, teachers);
        const record = { ...named, shortCode, maxWeeklyHours: defaultMaximum(data.school), unavailable: [] };
        teachers.push(record);
        added.push({ type: 'teacher', record });
      }),
  };
};

/** That these courses would put a teacher in two places at once. Some of the teachers may be newly named. */
export const twoPlacesFault = (
  data: SchoolData,
  courses: readonly Requirement[],
  { added }: Naming,
): string | undefined => {
  const id = teacherInTwoPlaces(data.requirements, courses) ?? null;
  const teacher = findById(data.teachers, id) ?? added.find(({ record }) => record.id === id)?.record;
  return teacher && 'name' in teacher ? i18n.t('course.twoPlaces', { name: teacher.name }) : undefined;
};
