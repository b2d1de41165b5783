import { type Entitlement, isProAt } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { DeviceData, Fields, LostWork } from '../../repositories/deviceData';
import { liveRecord, schoolOf } from '../copy/entries';
import { bringsSchoolBack, editOfStep } from '../copy/lostWork';
import { countQueue } from '../copy/queue';
import { keepIdentity } from './keepIdentity';
import { type OpenSchool, viewOpenSchool } from './openSchool';
import { inListOrder } from './recordOrder';

export type SchoolRecord = Fields<'school'>;

export type Offer = LostWork & { schoolId: string; /** The record that it is about. */ named: Fields };

export type AppView = {
  schools: readonly SchoolRecord[];
  open: OpenSchool | null;
  /** The last one known, with `isPro` false once it has expired. */
  entitlement: Entitlement;
  /** The lost work of the open school, and the deleted schools that can be brought back. */
  offers: readonly Offer[];
  pending: number;
  refused: number;
};

export const viewApp = ({ schools, settings }: DeviceData, now: number, previous?: AppView): AppView => {
  const copies = [...schools.values()];
  const openCopy = schools.get(settings.openSchoolId ?? '');
  const openSchool = openCopy && schoolOf(openCopy);
  const offers = copies.flatMap((copy) => {
    const shown = !schoolOf(copy) ? copy.lost.filter(bringsSchoolBack) : copy === openCopy ? copy.lost : [];
    return shown.flatMap((work) => {
      const { type, id, record } = work.steps[0]!;
      const named = liveRecord(copy, type, id) ?? record;
      return named && work.steps.some((step) => editOfStep(copy, step)) ? [{ ...work, schoolId: copy.id, named }] : [];
    });
  });
  const { entitlement } = settings;
  return {
    schools: keepIdentity(previous?.schools, inListOrder(copies.flatMap((copy) => schoolOf(copy) ?? []))),
    open: openSchool ? viewOpenSchool(openCopy, openSchool, previous?.open ?? undefined) : null,
    entitlement: keepIdentity(previous?.entitlement, { ...entitlement, isPro: isProAt(entitlement, now) }),
    offers: previous && isEqual(previous.offers, offers) ? previous.offers : offers,
    ...countQueue(copies),
  };
};
