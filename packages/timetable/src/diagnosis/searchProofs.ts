import { cachedByIdentity } from '../cachedByIdentity';
import type { SchoolData } from '../entities/records';
import { numberSchool } from '../numbering/numberSchool';
import type { Work } from '../work';
import { proveClasses } from './classProofs';
import { groupsOf, sum } from './lists';
import { createPace } from './pace';
import { proveIdleTeachers, provePeriods } from './periodProofs';
import { precheck } from './precheck';
import { type Loss, type Proof, provedShortfall } from './proof';
import { proveRooms } from './roomProofs';
import { curriculumOf, idsOf, type Survey, surveySchool } from './survey';
import { proveCommonCourses, proveTeachers } from './teacherProofs';
import { proveWeek } from './weekProofs';

const PROVERS = [
  proveRooms,
  proveCommonCourses,
  proveClasses,
  proveTeachers,
  provePeriods,
  proveIdleTeachers,
  proveWeek,
];

/** What the pre-check says already: that a class or a teacher has more hours than slots. */
const lossesOfPrecheck = (survey: Survey): Loss[] => {
  const lossAmong = (requirements: readonly number[], unplaced: number): Loss => ({
    requirementIds: idsOf(survey.data.requirements, requirements),
    unplaced,
    unplacedWithoutGaps: unplaced,
  });
  return precheck(survey.data).flatMap((blocker) => {
    if (blocker.kind === 'classOverCapacity') {
      return lossAmong(
        curriculumOf(survey, survey.classNumber.get(blocker.classId)!),
        blocker.hours - blocker.capacity,
      );
    }
    if (blocker.kind !== 'teacherOverAvailability') return [];
    const teacher = survey.teacherNumber.get(blocker.teacherId)!;
    return lossAmong(survey.requirementsOfTeacher[teacher]!, blocker.hours - blocker.available);
  });
};

const areDifferentPeriods = (a: Loss, b: Loss): boolean => 'cell' in a && 'cell' in b && a.cell !== b.cell;

/** Keeps a proof only if it shows more than the narrower ones inside it, so that one cause is told once. */
function* dropEchoes(survey: Survey, proofs: Proof[]): Work<Proof[]> {
  const kept: Proof[] = [];
  const commonIds = new Set(idsOf(survey.data.requirements, survey.commonRequirements));
  // Each loss is filed under one of its requirements. A common course would gather too many.
  const keyOf = ({ requirementIds: ids }: Loss): string => ids.find((id) => !commonIds.has(id)) ?? ids[0]!;
  const told = groupsOf(lossesOfPrecheck(survey), keyOf);
  for (const proof of proofs.sort((a, b) => a.requirementIds.length - b.requirementIds.length)) {
    const ids = new Set(proof.requirementIds);
    const inside = proof.requirementIds
      .flatMap((id) => told.get(id) ?? [])
      .filter((other) => !areDifferentPeriods(proof, other) && other.requirementIds.every((id) => ids.has(id)));
    if (survey.pace(10 * ids.size)) yield;
    const shown = provedShortfall(inside);
    if (survey.pace(10 * sum(inside.map((other) => other.requirementIds.length)))) yield;
    if (proof.unplaced <= shown.unplaced && proof.unplacedWithoutGaps <= shown.unplacedWithoutGaps) continue;
    kept.push(proof);
    told.set(keyOf(proof), [...(told.get(keyOf(proof)) ?? []), proof]);
  }
  return kept;
}

function* prove(data: SchoolData): Work<Proof[]> {
  const survey = yield* surveySchool(numberSchool(data), createPace());
  let proofs: Proof[] = [];
  for (const prover of PROVERS) proofs = proofs.concat(yield* prover(survey));
  if (proofs.length === 0) return proofs;
  return (yield* dropEchoes(survey, proofs)).sort((a, b) => b.unplacedWithoutGaps - a.unplacedWithoutGaps);
}

/** Callers share one search for each school, so whoever asks next carries on where the last one stopped. */
const searchOf = cachedByIdentity((data: SchoolData): { work: Work<Proof[]>; proofs?: Proof[] } => ({
  work: prove(data),
}));

/**
 * Proofs that the school has no complete timetable without a gap, beyond what `precheck` says, costliest first. An
 * empty list does not show that there is one.
 */
export function* searchProofs(data: SchoolData): Work<Proof[]> {
  const search = searchOf(data);
  while (search.proofs === undefined) {
    const step = search.work.next();
    if (step.done) search.proofs = step.value;
    else yield;
  }
  return search.proofs;
}
