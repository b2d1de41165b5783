import type { Bundle, Holder } from '../compile';
import { distinct, groupByEach } from '../lists';
import { type Inspection, SCORE_PENALTY } from '../rules';
import { isFixed, isPinned } from '../rules/blocks';
import type { Board } from '../rules/board';
import { uncountedOf } from '../rules/findConflicts';
import type { Work } from '../work';
import { type Blocker, precheck } from './precheck';
import { type Proof, provedShortfall, type SetTime, type Shortfall } from './proof';
import type { Bottleneck, Cause } from './reason';
import { proveAround, searchProofs } from './searchProofs';

const BOTTLENECKS_NAMED = 3;

/** No timetable that falls so short scores more. In a small school a gap can cost less than the lessons behind it. */
export const bestPoints = ({ unplaced, unplacedWithoutGaps }: Shortfall, required: number): number =>
  Math.max(
    (100 * (required - unplacedWithoutGaps)) / required,
    (100 * (required - unplaced)) / required - SCORE_PENALTY.classGap,
  );

/** Proofs that the timetable's pins leave no way to complete it without a gap. Their `times` are those pins. */
export function* provePins(board: Board): Work<Proof[]> {
  const uncounted = uncountedOf(board);
  const pins = distinct(board.blockOf)
    .filter((block) => isPinned(board, block) && !isFixed(block) && !uncounted.has(block))
    .map(({ bundle, cell, length }): SetTime => ({ ...cell, length, requirementId: bundle!.courses[0]!.record.id }));
  if (pins.length === 0) return [];
  return (yield* proveAround(board.school, pins, yield* searchProofs(board.school.data)))
    .map((proof) => ({ ...proof, times: proof.times.filter((time) => pins.includes(time)) }))
    .filter((proof) => proof.times.length > 0);
}

/** Gives the proofs that bear on some bundles. */
const indexProofs = (proofs: readonly Proof[]): ((bundles: readonly Bundle[]) => Proof[]) => {
  const index = groupByEach(proofs, ({ requirementIds }) => requirementIds);
  return (bundles) => bundles.flatMap(({ courses }) => index.get(courses[0]!.record.id) ?? []);
};

const holds = ({ holders, picking }: Bundle, { type, id }: { type: string; id: string }): boolean =>
  holders.concat(...picking.map(({ rooms }) => rooms!)).some((holder) => holder.id === id && holder.type === type);

const isAbout = (blocker: Blocker, bundle: Bundle): boolean =>
  'classId' in blocker
    ? holds(bundle, { type: 'class', id: blocker.classId })
    : 'teacherId' in blocker && holds(bundle, { type: 'teacher', id: blocker.teacherId });

export type Causes = {
  proofs: Proof[];
  /** Of an unplaced bundle, or of a gap in a class. */
  of: (subject: Bundle | Holder) => Cause | null;
};

/** `bottlenecks` are those of the search that has just made the timetable, if one has. */
export function* findCauses(board: Board, inspection: Inspection, bottlenecks?: readonly Bottleneck[]): Work<Causes> {
  const { data } = board.school;
  const blockers = precheck(data);
  const proofs = yield* searchProofs(data);
  const isBest = proofs.length > 0 && inspection.points >= bestPoints(provedShortfall(proofs), inspection.required);
  const pinProofs = isBest ? [] : yield* provePins(board);
  const [proofsAbout, pinProofsAbout] = [indexProofs(proofs), indexProofs(pinProofs)];

  const of = (subject: Bundle | Holder): Cause | null => {
    const isGap = 'bundles' in subject;
    const bundles = isGap ? subject.bundles : [subject];
    const blocker = blockers.find((each) => bundles.some((bundle) => isAbout(each, bundle)));
    if (blocker) return { kind: 'blocked', blocker };
    const own = proofsAbout(bundles);
    // A proof that leaves out every one of its lessons is sure to be about this one.
    const sure = own.find((proof) => (isGap ? proof.classIds.includes(subject.id) : proof.available === 0));
    // Pins that force a gap may cost a class any of its lessons.
    const curriculum = isGap || subject.classCount === 0 ? [] : subject.holders[0]!.bundles;
    const [pinned] = sure ? [] : pinProofsAbout(bundles.concat(curriculum));
    if (pinned) return { kind: 'pinned', pins: pinned.times };
    const proof = sure ?? own[0] ?? (isBest ? proofs[0] : undefined);
    if (proof) return { kind: 'impossible', proof: proofs.indexOf(proof) };
    if (!bottlenecks) return null;
    if (blockers.length > 0) return { kind: 'blocked', blocker: blockers[0]! };
    const shared = bottlenecks.filter((bottleneck) => bundles.some((bundle) => holds(bundle, bottleneck)));
    const named = distinct(shared.concat(bottlenecks.slice(0, BOTTLENECKS_NAMED)));
    return { kind: 'notFound', bottlenecks: named.slice(0, BOTTLENECKS_NAMED) };
  };
  return { proofs, of };
}
