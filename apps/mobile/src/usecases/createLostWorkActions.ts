import type { DeviceData, Fields, SchoolCopy, Step } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import { type Edit, liveRecord, schoolOf, withSchool } from './copy/entries';
import { editOfStep, tidied } from './copy/lostWork';
import { LESSONS } from './copy/parts';
import { checkLimit } from './copy/validation';
import { freeName } from './copy/versionNames';
import type { DeviceStore } from './createDeviceStore';
import { momentOf, withCheckedEdits } from './createSchoolEditor';

export type LostWorkRef = { schoolId: string; id: string };

/** All of them or none. */
export type LostWorkActions = {
  /** Lessons that a lock stands in the way of come back as a new version, where the plan has room for one. */
  restore: (works: readonly LostWorkRef[]) => Promise<void>;
  discard: (works: readonly LostWorkRef[]) => Promise<void>;
};

export const createLostWorkActions = (
  store: DeviceStore,
  newId: () => string,
  clock: () => number,
): LostWorkActions => {
  const editOfVersionStep = (copy: SchoolCopy, step: Step, isPro: boolean): Edit | undefined => {
    const current = liveRecord(copy, 'version', step.id);
    const edit = editOfStep(copy, step);
    const lost = step.record as Fields<'version'> | null;
    const named = (id: string): Edit => ({ ...step, id, record: { ...lost!, id, name: freeName(copy, lost!.name) } });
    if (!edit) return undefined;
    if (!current) return named(step.id);
    if (current.status !== 'locked') return edit;
    if (!isPro || !step.parts.includes(LESSONS)) throw failure({ kind: 'locked' });
    return named(newId());
  };

  const restored = (data: DeviceData, copy: SchoolCopy, steps: readonly Step[]): SchoolCopy => {
    const moment = momentOf(data, clock());
    const edits = steps.flatMap(
      (step) => (step.type === 'version' ? editOfVersionStep(copy, step, moment.isPro) : editOfStep(copy, step)) ?? [],
    );
    const after = withCheckedEdits(copy, edits, moment);
    const count = [...data.schools.values()].filter(schoolOf).length;
    if (!schoolOf(copy)) checkLimit('school', count, count + 1, moment.isPro);
    return after;
  };

  const settle =
    (take: typeof restored): LostWorkActions['restore'] =>
    (works) =>
      store.changeAccount((stored) =>
        works.reduce((data, { schoolId, id }) => {
          const copy = data.schools.get(schoolId);
          const work = copy?.lost.find((each) => each.id === id);
          if (!copy || !work) return data;
          const lost = copy.lost.filter((each) => each !== work);
          return withSchool(data, schoolId, tidied({ ...take(data, copy, work.steps), lost }));
        }, stored),
      );

  return { restore: settle(restored), discard: settle((_, copy) => copy) };
};
