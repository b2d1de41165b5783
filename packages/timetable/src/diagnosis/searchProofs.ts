import { type Bundle, type Compiled, compileInSlices, type Holder } from '../compile';
import type { SchoolData } from '../entities';
import { distinct, sum } from '../lists';
import { sharedWork, type Work } from '../work';
import { proveClasses } from './classProofs';
import { proveCourses } from './courseProofs';
import { proveCrowding } from './crowdProofs';
import { provePeriods } from './periodProofs';
import { type Loss, type Proof, provedShortfall, type SetTime } from './proof';
import { createPace, type Pace } from './shortages';
import { fixedTimesIn, hasStart, surveySchool, surveyWithoutGaps } from './survey';
import { proveWeek } from './weekProofs';

const strangersIn = (proof: Proof): number => (proof.kind === 'crowded' ? proof.besideIds.length : 0);

const plainestFirst = (a: Proof, b: Proof): number =>
  a.requirementIds.length - b.requirementIds.length ||
  b.unplacedWithoutGaps - a.unplacedWithoutGaps ||
  strangersIn(a) - strangersIn(b);

/** Keeps a proof only if it shows more than the narrower ones inside it, so that one cause is told once. */
function* dropEchoes(proofs: Proof[], pace: Pace): Work<Proof[]> {
  const kept: Proof[] = [];
  // Each is filed under the course that has the fewest so far, since a common course would gather them all.
  const told = new Map<string, Loss[]>();
  const toldOf = (id: string): Loss[] => told.get(id) ?? [];
  for (const proof of proofs.sort(plainestFirst)) {
    const ids = new Set(proof.requirementIds);
    const inside = proof.requirementIds
      .flatMap(toldOf)
      .filter((other) => other.requirementIds.every((id) => ids.has(id)));
    if (pace(15 * ids.size)) yield;
    const shown = provedShortfall(inside);
    if (pace(10 * sum(inside.map((other) => other.requirementIds.length)))) yield;
    if (proof.unplaced <= shown.unplaced && proof.unplacedWithoutGaps <= shown.unplacedWithoutGaps) continue;
    const key = proof.requirementIds.reduce((a, b) => (toldOf(b).length < toldOf(a).length ? b : a));
    told.set(key, [...toldOf(key), proof]);
    kept.push(proof);
  }
  return kept.sort((a, b) => b.unplacedWithoutGaps - a.unplacedWithoutGaps);
}

/** Costliest first. They take it that there is a lesson at each of `times`. */
function* proveGiven(school: Compiled, times: readonly SetTime[], pace: Pace): Work<Proof[]> {
  const survey = yield* surveySchool(school, times, pace);
  const withoutGaps = yield* surveyWithoutGaps(survey);
  const plain = [...(yield* proveCourses(survey)), ...(yield* proveCrowding(survey))];
  const narrowed = withoutGaps === survey ? [] : yield* proveCrowding(withoutGaps);
  const ofClasses = yield* proveClasses(survey, withoutGaps);

  // When a class's own days are cut short, what that does to its teachers and rooms is no further cause.
  const isOfClass = (proof: Proof): boolean => proof.kind === 'crowded' && proof.party.type === 'class';
  const cutShort = new Set(narrowed.filter(isOfClass).flatMap(({ classIds }) => classIds));
  const causes = narrowed.filter((proof) => isOfClass(proof) || proof.classIds.some((id) => !cutShort.has(id)));
  const told = new Set(plain.flatMap(({ requirementIds }) => requirementIds));
  const isUntold = ({ courses }: Bundle): boolean => !told.has(courses[0]!.record.id);
  const classes = school.classes.filter(({ id, bundles }) => !cutShort.has(id) && bundles.some(isUntold));
  const strict = classes.filter(({ gapsAllowed }) => !gapsAllowed);
  const ofPeriods = [
    ...(school.rooms.length > 0 ? yield* provePeriods(withoutGaps, classes, 'room') : []),
    ...(yield* provePeriods(withoutGaps, classes, 'teacher')),
    ...(yield* provePeriods(survey, school.teachers, 'class')),
    ...(yield* proveWeek(survey, strict)),
  ];
  return yield* dropEchoes([...plain, ...ofClasses, ...causes, ...ofPeriods], pace);
}

/** How many kinds all the trials of `proveAround` may survey between them. */
const KINDS_TRIED = 15_000;

const meets = (a: Loss, b: Loss): boolean => a.requirementIds.some((id) => b.requirementIds.includes(id));

/** Proofs, beyond those `known`, that the fixed times and these pins leave no way. Each keeps few of the times. */
export function* proveAround(school: Compiled, pins: readonly SetTime[], known: readonly Loss[]): Work<Proof[]> {
  const times = fixedTimesIn(school.kinds.filter(hasStart)).concat(pins);
  const pace = createPace();
  const holdersOf = (id: string): Holder[] => school.courseById.get(id)!.bundle.holders;
  const told = new Set(known.flatMap(({ requirementIds }) => requirementIds));
  const found: Proof[] = [];
  let trials = KINDS_TRIED / school.kinds.length;
  for (let proof of times.length > 0 ? yield* proveGiven(school, times, pace) : []) {
    if (proof.requirementIds.some((id) => told.has(id))) continue;
    let blamed = [...times];
    const tryWith = function* (fewer: SetTime[]): Work<boolean> {
      const still = trials-- > 0 && (yield* proveGiven(school, fewer, pace)).find((other) => meets(other, proof));
      if (still) [proof, blamed] = [still, fewer];
      return !!still;
    };
    const near = new Set(proof.requirementIds.flatMap(holdersOf));
    yield* tryWith(times.filter(({ requirementId }) => holdersOf(requirementId).some((holder) => near.has(holder))));
    for (let size = blamed.length >> 1; size > 0 && trials > 0; size >>= 1) {
      for (let at = 0; at < blamed.length;) {
        if (!(yield* tryWith(blamed.filter((_, i) => i < at || i >= at + size)))) at += size;
      }
    }
    // One lesson that leaves its time may make way for all the rest.
    const loss = { unplaced: Math.min(1, proof.unplaced), unplacedWithoutGaps: 1 };
    const requirementIds = distinct(proof.requirementIds.concat(blamed.map((time) => time.requirementId)));
    found.push({ ...proof, ...loss, requirementIds, times: blamed });
    yield;
  }
  return yield* dropEchoes(found, pace);
}

/** Proofs that the school has no complete timetable without a gap, costliest first. None does not show that it has one. */
export const searchProofs = sharedWork(function* (data: SchoolData): Work<Proof[]> {
  const school = yield* compileInSlices(data);
  const proofs = yield* proveGiven(school, [], createPace());
  return proofs.length > 0 ? proofs : yield* proveAround(school, [], []);
});
