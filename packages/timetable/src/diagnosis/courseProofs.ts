// Lessons that have no place even in an empty timetable.
import { type Course, wantedTwice } from '../compile';
import { nameKey } from '../entities';
import { distinct, groupBy, sum } from '../lists';
import { viewOf } from '../rules/holders';
import type { Work } from '../work';
import type { Proof } from './proof';
import { conclude, hasStart, hoursOf, type Survey } from './survey';

const proveNoRoom = (courses: readonly Course[]): Proof => {
  const { record, subject } = courses[0]!;
  const bundles = distinct(courses.map(({ bundle }) => bundle));
  const lost = sum(bundles.map((bundle) => bundle.hours * bundle.courses.length));
  const facts = { roomType: subject.requiresRoomType!, needed: lost, available: 0 };
  const argument =
    record.roomId === null
      ? { kind: 'noRoomOfType' as const, subjectIds: distinct(courses.map((course) => course.subject.id)), ...facts }
      : { kind: 'roomOfWrongType' as const, subjectId: subject.id, roomId: record.roomId, ...facts };
  const kinds = bundles.flatMap((bundle) => bundle.kinds);
  return conclude(argument, kinds, lost);
};

const lackOf = ({ record: { roomId }, subject }: Course): string =>
  JSON.stringify(roomId === null ? nameKey(subject.requiresRoomType!) : [subject.id, roomId]);

export function* proveCourses({ school, ofBundle, pace }: Survey): Work<Proof[]> {
  const proofs: Proof[] = [];
  const roomless: Course[] = [];
  for (const { number, courses, kinds, hours } of school.bundles) {
    if (ofBundle[number]!.length === kinds.length) continue;
    const withoutRoom = courses.filter(({ rooms }) => rooms?.length === 0);
    const [holder] = wantedTwice(courses);
    if (withoutRoom.length > 0) roomless.push(...withoutRoom);
    else if (holder) {
      const argument = { kind: 'wantedTwice', holder: viewOf(holder), needed: 2, available: 1 } as const;
      proofs.push(conclude(argument, kinds, hours * courses.length));
    } else {
      for (const alike of groupBy(kinds, (kind) => !hasStart(kind) && (kind.fixedAt ? 'fixed' : 'free')).values()) {
        if (hasStart(alike[0]!)) continue;
        const needed = hoursOf(alike);
        const length = Math.min(...alike.map((kind) => kind.length));
        proofs.push(conclude({ kind: 'noOpenStart', length, needed, available: 0 }, alike, needed * courses.length));
      }
    }
    if (pace(100)) yield;
  }
  for (const courses of groupBy(roomless, lackOf).values()) {
    proofs.push(proveNoRoom(courses));
    if (pace(40 * courses.length)) yield;
  }
  return proofs;
}
