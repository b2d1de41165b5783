import { type LimitedType, limitOf } from '@school-timetable/api';
import type { Change, Outcome } from '@school-timetable/exchange';
import { LIST_OF, type RecordType, type School } from '@school-timetable/timetable';

import { failure } from '../repositories/problem';
import type { RecordChange } from './copy/changes';
import type { DataServices } from './createDataServices';

export type Imports = {
  newId: () => string;
  /** All of it or none. `school` is the open school as the import was planned for it. */
  apply: (outcome: Outcome, school: School) => Promise<void>;
};

/** The first limit of the plan that the import would pass. */
export const limitPassed = ({ changes, result, newVersions }: Outcome, isPro: boolean): LimitedType | undefined =>
  (['class', 'teacher', 'subject', 'room'] as const).find(
    (type) => result.data[LIST_OF[type]].length > limitOf(type, isPro) && changes[type].some(({ before }) => !before),
  ) ?? (newVersions.length > 0 && result.versions.length > limitOf('version', isPro) ? 'version' : undefined);

/** A field that the record has lost is named, or it would be kept. */
const savingOf = ({ before, after }: Change<object>): { record: object; from?: object } =>
  before
    ? {
        record: { ...Object.fromEntries(Object.keys(before).map((field) => [field, undefined])), ...after },
        from: before,
      }
    : { record: after };

export const createImports = ({ schools, state }: DataServices, newId: () => string): Imports => ({
  newId,
  apply: async (outcome, school) => {
    const { entitlement, open } = state.getState();
    const limit = limitPassed(outcome, entitlement.isPro);
    if (limit) throw failure(entitlement.isPro ? { kind: 'versionsFull' } : { kind: 'limit', limit });

    const { activeVersionId } = outcome.result;
    const activates = activeVersionId !== null && !open?.activeVersion;
    const after = { ...(outcome.school ?? school), ...(activates && { activeVersionId }) };
    await schools.apply([
      ...(Object.keys(LIST_OF) as RecordType[]).flatMap((type) =>
        outcome.changes[type].map((change) => ({ type, ...savingOf(change) })),
      ),
      ...outcome.newVersions.map((record) => ({ type: 'version', record })),
      ...(outcome.school || activates ? [{ type: 'school', ...savingOf({ before: school, after }) }] : []),
    ] as RecordChange[]);
  },
});
