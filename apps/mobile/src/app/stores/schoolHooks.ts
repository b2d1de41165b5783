import { type LimitedType, limitOf } from '@school-timetable/api';
import type { RecordType, SchoolData, TimetableVersion } from '@school-timetable/timetable';

import { emptySchoolCopy, type Fields } from '../../repositories/deviceData';
import { liveRecords, schoolOf } from '../../usecases/copy/entries';
import type { AppState } from '../../usecases/createDeviceStore';
import { DEFAULT_WEEK } from '../../usecases/createSchoolActions';
import { type GenerationTarget, generationTargetOf } from '../../usecases/generationTarget';
import type { Offer, SchoolRecord } from '../../usecases/views/appView';
import { type OpenSchool, viewOpenSchool } from '../../usecases/views/openSchool';
import { useAppState, useAppSummary } from './useAppState';

// A school can go while its screens are still mounted, as when another device deletes it.
const NO_SCHOOL = viewOpenSchool(emptySchoolCopy(''), { name: '', ...DEFAULT_WEEK });
const openOf = (state: AppState): OpenSchool => state.open ?? NO_SCHOOL;

export const useSchools = (): readonly SchoolRecord[] => useAppState((state) => state.schools);

export const useOpenSchool = (): SchoolRecord | null => useAppState((state) => schoolOf(openOf(state).copy));

export const useOpenSchoolId = (): string | undefined => useAppState((state) => state.open?.copy.id);

/** The same object until something in it changes. It leaves out requirements that point at a missing record. */
export const useSchoolData = (): SchoolData => useAppState((state) => openOf(state).data);

/** By name. Requirements come oldest first, and include those that point at a missing record. */
export const useRecords = <Type extends RecordType>(type: Type): readonly Fields<Type>[] =>
  useAppState((state) => openOf(state).records[type]);

/** Newest first. A version's `lessons` are unpacked when they are first read. */
export const useVersions = (): readonly TimetableVersion[] => useAppState((state) => openOf(state).versions);

export const useActiveVersion = (): TimetableVersion | null => useAppState((state) => openOf(state).activeVersion);

/** The open school's lost work, and the deleted schools that can be brought back. */
export const useOffers = (): readonly Offer[] => useAppState((state) => state.offers);

export const useGenerationTarget = (): GenerationTarget =>
  useAppSummary((state) => generationTargetOf(openOf(state).copy, state.entitlement.isPro));

/** Whether one more of this type would pass its limit. `FREE_LIMITS` and `MAX_VERSIONS` have the numbers. */
export const useLimitReached = (type: LimitedType): boolean =>
  useAppState((state) => {
    const { length } = type === 'school' ? state.schools : liveRecords(openOf(state).copy, type);
    return length >= limitOf(type, state.entitlement.isPro);
  });
