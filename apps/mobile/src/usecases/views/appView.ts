import { type Entitlement, isProAt } from '@school-timetable/api';

import type { DeviceData, Fields } from '../../repositories/deviceData';
import { schoolOf } from '../copy/entries';
import { queueOf } from '../copy/queue';
import { keepIdentity } from './keepIdentity';
import { type OpenSchool, viewOpenSchool } from './openSchool';
import { inListOrder } from './recordOrder';

export type SchoolRecord = Fields<'school'>;

export type AppView = {
  schools: readonly SchoolRecord[];
  open: OpenSchool | null;
  /** The last one known, with `isPro` false once it has expired. */
  entitlement: Entitlement;
  pending: number;
  refused: number;
};

export const viewApp = ({ schools, settings }: DeviceData, now: number, previous?: AppView): AppView => {
  const copies = [...schools.values()];
  const openCopy = schools.get(settings.openSchoolId ?? '');
  const openSchool = openCopy && schoolOf(openCopy);
  const queue = copies.flatMap(queueOf);
  const refused = queue.filter(({ entry }) => entry.refusal).length;
  const { entitlement } = settings;
  return {
    schools: keepIdentity(previous?.schools, inListOrder(copies.flatMap((copy) => schoolOf(copy) ?? []))),
    open: openSchool ? viewOpenSchool(openCopy, openSchool, previous?.open ?? undefined) : null,
    entitlement: keepIdentity(previous?.entitlement, { ...entitlement, isPro: isProAt(entitlement, now) }),
    pending: queue.length - refused,
    refused,
  };
};
