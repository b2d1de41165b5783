import { fixedTimesOf, lengthOf, lengthsOf } from '../entities';
import { distinct } from '../lists';
import type { Bundle, Compiled, Course, Holder, Kind } from './compiled';
import { filled, NONE } from './masks';
import { slotAt, type Slots, startsIn, without } from './slots';

/** The teachers and rooms that two of the courses need at once. */
export const wantedTwice = (courses: readonly Course[]): Holder[] => {
  const wanted = courses.flatMap(({ teachers, rooms }) => (rooms?.length === 1 ? teachers.concat(rooms) : teachers));
  return distinct(wanted.filter((holder, i) => wanted.indexOf(holder) < i));
};

const listHolders = (bundle: Bundle): void => {
  const { courses } = bundle;
  const isAlone = courses.length === 1;
  const classes = isAlone ? courses[0]!.classes : distinct(courses.flatMap(({ classes }) => classes));
  const holders = classes.slice();
  for (let i = 0; i < courses.length; i++) holders.push(...courses[i]!.teachers);
  for (let i = 0; i < courses.length; i++) {
    const { rooms } = courses[i]!;
    if (rooms?.length === 1) holders.push(rooms[0]!);
    else if (rooms !== null) bundle.picking = [...bundle.picking, courses[i]!];
  }
  bundle.holders = isAlone ? holders : distinct(holders);
  bundle.classCount = classes.length;
};

const inBoth = (a: number[], b: number[]): number[] => a.map((mask, day) => mask & b[day]!);

const openInAny = (rooms: Holder[], { usable }: Slots): number[] =>
  rooms.some(({ open }) => open === usable)
    ? usable
    : usable.map((_, day) => rooms.reduce((any, { open }) => any | open[day]!, 0));

const openToAll = (slots: Slots, { holders, courses }: Bundle): number[] => {
  const { usable } = slots;
  if (courses.length > 1 && wantedTwice(courses).length > 0) return filled(slots.dayCount, 0);
  let open = usable;
  for (let i = holders.length; i--;) {
    const own = holders[i]!.open;
    if (own !== usable) open = open === usable ? own : inBoth(open, own);
  }
  for (let i = courses.length; i--;) {
    const { subject, record, rooms } = courses[i]!;
    if (subject.unavailable) open = without(slots, open, subject.unavailable);
    if (record.unavailable) open = without(slots, open, record.unavailable);
    if (rooms !== null && rooms.length !== 1) open = inBoth(open, openInAny(rooms, slots));
  }
  return open;
};

const startsOf = (slots: Slots, { open }: Bundle, length: number): number[] =>
  open.map((mask) => startsIn(slots, mask, length));

const addKind = ({ slots, kinds }: Compiled, bundle: Bundle, length: number, count: number): Kind => {
  const starts = length === 1 ? bundle.open : startsOf(slots, bundle, length);
  const kind = { number: kinds.length, bundle, length, count, starts, fixedAt: null };
  kinds.push(kind);
  bundle.kinds = bundle.kinds.length === 0 ? [kind] : [...bundle.kinds, kind];
  return kind;
};

const addKinds = (school: Compiled, bundle: Bundle): void => {
  const { slots } = school;
  const lengths = lengthsOf(bundle.courses[0]!.record);
  for (const time of fixedTimesOf(bundle.courses.map((course) => course.record))) {
    if (!lengths.includes(lengthOf(time))) continue;
    lengths.splice(lengths.indexOf(lengthOf(time)), 1);
    const slot = slotAt(slots, time);
    const kind = addKind(school, bundle, lengthOf(time), 1);
    kind.starts = kind.starts.map((mask, day) =>
      slot !== NONE && day === slots.dayOf[slot] ? mask & slots.bitOf[slot]! : 0,
    );
    kind.fixedAt = { day: time.day, period: time.period };
  }
  for (let first = 0, end = 0; first < lengths.length; first = end) {
    end = lengths.lastIndexOf(lengths[first]!) + 1;
    addKind(school, bundle, lengths[first]!, end - first);
  }
};

/** Works out the rest of a bundle from its courses, and enters it with its holders. */
export const completeBundle = (school: Compiled, bundle: Bundle): void => {
  listHolders(bundle);
  const { holders, courses, hours } = bundle;
  for (let i = holders.length; i--;) {
    const holder = holders[i]!;
    holder.bundles.push(bundle);
    holder.hours += hours;
  }
  if (courses.length > 1) for (const course of courses) course.pupils = 0;
  bundle.open = openToAll(school.slots, bundle);
  const { longLessons, fixed } = courses[0]!.record;
  if (longLessons || fixed || courses.length > 1) addKinds(school, bundle);
  else addKind(school, bundle, 1, hours);
};
