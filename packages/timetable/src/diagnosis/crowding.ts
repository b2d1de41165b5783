import { NONE } from '../numbering/slots';
import type { Work } from '../work';
import { distinct } from './lists';
import type { Loss, Proof } from './proof';
import { type Claim, findShortages } from './shortages';
import { hoursOfAll, idsOf, isWithin, reachOfRequirement, type Survey, teachersOfAll } from './survey';

/** Requirements with more hours than there are slots open to them. */
export type Crowd = {
  /** Those of single classes, and the common courses. */
  own: number[];
  common: number[];
  teacherIds: string[];
  missing: number;
  /** Whether it counts only the slots that classes can reach without a gap. */
  withoutGaps: boolean;
  loss: Loss;
};

type TeacherClaim = Claim & { requirements: readonly number[] };

/**
 * Finds crowds where a slot holds `places` lessons, or one common course. Each of `loads` is requirements of one
 * teacher, which take at most one place in a slot.
 */
export function* findCrowds(survey: Survey, loads: readonly (readonly number[])[], places: number): Work<Crowd[]> {
  const { data, slots, classOf, teacherOf, openSlots, pace } = survey;
  const claimOf = (requirements: readonly number[]): TeacherClaim => ({
    requirements,
    count: hoursOfAll(survey, requirements),
    options: openSlots[teacherOf[requirements[0]!]!]!,
  });
  const withinReach = (claim: TeacherClaim): TeacherClaim => {
    const reaches = claim.requirements.map((requirement) => reachOfRequirement(survey, requirement));
    if (reaches.some((reach) => reach.every((length, day) => length === slots.dayLength[day]))) return claim;
    return { ...claim, options: claim.options.filter((slot) => reaches.some((it) => isWithin(survey, it, slot))) };
  };

  const claims = loads.map(claimOf);
  for (const requirement of survey.commonRequirements) claims.push(...Array(places).fill(claimOf([requirement])));
  const reachable: TeacherClaim[] = [];
  for (const claim of claims) {
    reachable.push(withinReach(claim));
    if (pace(30 * claim.requirements.length)) yield;
  }
  const isNarrower = reachable.some(({ options }, i) => options.length < claims[i]!.options.length);

  const crowds: Crowd[] = [];
  for (const withoutGaps of isNarrower ? [false, true] : [false]) {
    for (const shortage of yield* findShortages(withoutGaps ? reachable : claims, () => places, pace)) {
      const requirements = distinct(shortage.claims.flatMap((claim) => claim.requirements));
      const common = requirements.filter((requirement) => classOf[requirement] === NONE);
      // Leaving out one hour of a common course frees every place in its slot.
      const lost = Math.ceil(shortage.missing / (common.length > 0 ? places : 1));
      crowds.push({
        own: requirements.filter((requirement) => classOf[requirement] !== NONE),
        common,
        teacherIds: idsOf(data.teachers, teachersOfAll(survey, requirements)),
        missing: shortage.missing,
        withoutGaps,
        loss: {
          unplaced: withoutGaps ? 0 : lost,
          unplacedWithoutGaps: lost,
          requirementIds: idsOf(data.requirements, requirements),
        },
      });
      if (pace(20 * requirements.length)) yield;
    }
  }
  return crowds;
}

/** The figures of a proof about these of a crowd's requirements, once the rest of the crowd has its slots. */
export const figuresOf = (
  survey: Survey,
  { missing, loss }: Crowd,
  requirements: readonly number[],
): Loss & Pick<Proof, 'needed' | 'available'> => {
  const needed = hoursOfAll(survey, requirements);
  return { ...loss, needed, available: Math.max(0, needed - missing) };
};
