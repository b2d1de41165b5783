import { cachedByIdentity } from '../cachedByIdentity';
import type { SchoolData } from '../entities/records';
import { numberSchool } from '../numbering/numberSchool';
import type { Work } from '../work';
import { proveClasses } from './classProofs';
import { proveIdleTeachers, provePeriods } from './periodProofs';
import { type Proof, provedShortfall } from './proof';
import { proveRooms } from './roomProofs';
import { createPace } from './shortages';
import { type Survey, surveySchool } from './survey';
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

/** The pre-check already says that a class has more hours than the week. */
const repeatsPrecheck = ({ slots }: Survey, proof: Proof): boolean =>
  'classId' in proof ? proof.available === slots.count : false;

/** Keeps a proof only if it shows more than the narrower proofs inside it, so that one cause is told once. */
function* dropEchoes(survey: Survey, proofs: Proof[]): Work<Proof[]> {
  const kept: Proof[] = [];
  const keptByFirstRequirement = new Map<string, Proof[]>();
  for (const proof of proofs.sort((a, b) => a.requirementIds.length - b.requirementIds.length)) {
    const ids = new Set(proof.requirementIds);
    const inside = proof.requirementIds
      .flatMap((id) => keptByFirstRequirement.get(id) ?? [])
      .filter((other) => !areDifferentPeriods(proof, other) && other.requirementIds.every((id) => ids.has(id)));
    const shown = provedShortfall(inside);
    if (survey.pace(10 * ids.size + 100 * inside.length)) yield;
    if (proof.unplaced <= shown.unplaced && proof.unplacedWithoutGaps <= shown.unplacedWithoutGaps) continue;
    kept.push(proof);
    const first = proof.requirementIds[0]!;
    keptByFirstRequirement.set(first, [...(keptByFirstRequirement.get(first) ?? []), proof]);
  }
  return kept;
}

const areDifferentPeriods = (a: Proof, b: Proof): boolean => 'cell' in a && 'cell' in b && a.cell !== b.cell;

function* prove(data: SchoolData): Work<Proof[]> {
  const survey = yield* surveySchool(numberSchool(data), createPace());
  let proofs: Proof[] = [];
  for (const prover of PROVERS) proofs = proofs.concat(yield* prover(survey));
  const told = yield* dropEchoes(survey, proofs);
  return told
    .filter((proof) => !repeatsPrecheck(survey, proof))
    .sort((a, b) => b.unplacedWithoutGaps - a.unplacedWithoutGaps);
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
