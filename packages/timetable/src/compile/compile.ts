import { cachedByIdentity } from '../cachedByIdentity';
import { classIdsOf, lengthsOf, nameKey, type Requirement, type SchoolData, teacherIdsOf } from '../entities';
import { eachInSlices, finish, sharedWork, type Work } from '../work';
import { completeBundle } from './bundles';
import type { Bundle, Compiled, Course } from './compiled';
import { compileHolders } from './holders';
import { numberSlots } from './slots';
import { addTopics } from './topics';

const COURSES_A_YIELD = 400;
const CLASSES_A_YIELD = 50;
const NOTHING: never[] = [];

function* build(data: SchoolData): Work<Compiled> {
  const slots = numberSlots(data.school);
  const school: Compiled = {
    data,
    slots,
    ...compileHolders(data, slots),
    courses: [],
    courseById: new Map(),
    bundles: [],
    kinds: [],
    topics: [],
    requiredHours: 0,
  };
  const { courses, courseById, bundles } = school;
  const { class: classById, teacher: teacherById, room: roomById } = school.holderById;
  const subjects = new Map(
    data.subjects.map((subject) => {
      const type = subject.requiresRoomType;
      return [subject.id, { subject, typedRooms: type ? (school.roomsOfType.get(nameKey(type)) ?? []) : null }];
    }),
  );
  const together = new Map<string, Bundle>();

  const bundleFor = (record: Requirement): Bundle => {
    // Courses that disagree on their lessons fail the pre-check. Until they are mended, each runs by itself.
    const key = record.togetherId && `${lengthsOf(record)} ${record.togetherId}`;
    if (key && together.has(key)) return together.get(key)!;
    const bundle: Bundle = {
      number: bundles.length,
      courses: NOTHING,
      hours: record.weeklyHours,
      holders: NOTHING,
      classCount: 0,
      picking: NOTHING,
      open: NOTHING,
      kinds: NOTHING,
      topics: NOTHING,
    };
    bundles.push(bundle);
    if (key) together.set(key, bundle);
    return bundle;
  };

  yield* eachInSlices(data.requirements, COURSES_A_YIELD, (record) => {
    const { classId, teacherId, roomId } = record;
    const { subject, typedRooms } = subjects.get(record.subjectId)!;
    const room = roomId === null ? null : roomById.get(roomId)!;
    const classes =
      classId !== null && !record.sharedWith
        ? [classById.get(classId)!]
        : classIdsOf(record, data.classes).map((id) => classById.get(id)!);
    const teachers =
      teacherId !== null && !record.coTeacherIds
        ? [teacherById.get(teacherId)!]
        : teacherIdsOf(record).map((id) => teacherById.get(id)!);
    const rooms = room === null ? typedRooms : typedRooms === null || typedRooms.includes(room) ? [room] : [];
    let pupils = 0;
    for (let i = classes.length; i--;) pupils += data.classes[classes[i]!.number]!.studentCount ?? 0;
    const bundle = bundleFor(record);
    const course: Course = { number: courses.length, record, subject, classes, teachers, rooms, pupils, bundle };
    if (bundle.courses === NOTHING) bundle.courses = [course];
    else bundle.courses.push(course);
    courses.push(course);
    courseById.set(record.id, course);
    school.requiredHours += record.weeklyHours;
  });
  yield* eachInSlices(bundles, COURSES_A_YIELD, (bundle) => completeBundle(school, bundle));
  yield* eachInSlices(school.classes, CLASSES_A_YIELD, (schoolClass) => addTopics(school, schoolClass));
  return school;
}

export const compileInSlices = sharedWork(build);

/** Cached by the identity of `data`. */
export const compile = cachedByIdentity((data: SchoolData): Compiled => finish(compileInSlices(data)));
