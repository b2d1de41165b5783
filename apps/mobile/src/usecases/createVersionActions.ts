import { stampAfter } from '@school-timetable/api';
import { isSameWeek, type TimetableVersion, type Week, weekOf } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { Fields, SchoolCopy } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import { isAhead, stampOfAction } from './copy/edits';
import { type Edit, liveRecord, schoolOf } from './copy/entries';
import { LESSONS } from './copy/parts';
import { validVersionName } from './copy/validation';
import { freeName, nextName } from './copy/versionNames';
import { lessonsOf, packRemembering, versionsNewestFirst } from './copy/versions';
import type { SchoolEditor } from './createSchoolEditor';
import { checkReplacement, generationTargetOf } from './generationTarget';

type Version = Fields<'version'>;

export type Timetable = Pick<TimetableVersion, 'lessons' | 'score' | 'report'>;

export type GeneratedTimetable = Timetable & {
  /** The week that it was made for. */
  week: Week;
  /** Names a new version by its number. A replaced version keeps its own name. */
  nameFor: (number: number) => string;
  /** The version that the user was told it would replace, as it was then. */
  replacing?: TimetableVersion | null;
  evenIfWorse?: boolean;
  /** The version that the user chose to delete, to make room. */
  deleteId?: string;
};

export type EditedTimetable = Timetable &
  Partial<Pick<TimetableVersion, 'status' | 'week'>> & {
    /** The stored lessons that the edit was made on. If others have arrived since, their device is told. */
    from?: TimetableVersion['lessons'];
  };

/** These work on the open school. Each that would change a locked version fails with the problem `locked`. */
export type VersionActions = {
  /** Saves it where `generationTargetOf` says, makes it active, and gives its id. See the problem `wouldReplace`. */
  saveGenerated: (timetable: GeneratedTimetable) => Promise<string>;
  /** Marks it edited and keeps its week, unless an undo or a repair gives others. */
  saveEdits: (id: string, timetable: EditedTimetable) => Promise<void>;
  /** Gives the id of the copy, which is unlocked. A number is added to the name if it is taken. */
  duplicate: (id: string, name?: string) => Promise<string>;
  rename: (id: string, name: string) => Promise<void>;
  lock: (id: string) => Promise<void>;
  unlock: (id: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
  setActive: (id: string) => Promise<void>;
};

const existing = (copy: SchoolCopy, id: string): Version => {
  const version = liveRecord(copy, 'version', id);
  if (!version) throw failure({ kind: 'missing' });
  return version;
};

const unlocked = (copy: SchoolCopy, id: string): Version => {
  const version = existing(copy, id);
  if (version.status === 'locked') throw failure({ kind: 'locked' });
  return version;
};

const withoutLock = ({ snapshot, ...version }: Version): Version =>
  version.status === 'locked'
    ? { ...version, status: version.statusBeforeLock ?? 'generated', statusBeforeLock: null }
    : version;

const put = (record: Version): Edit => ({ type: 'version', id: record.id, record });
const deletion = (copy: SchoolCopy, id: string): Edit => ({ type: 'version', id: unlocked(copy, id).id, record: null });
const activation = (copy: SchoolCopy, activeVersionId: string | null): Edit => ({
  type: 'school',
  id: copy.id,
  record: { ...schoolOf(copy)!, activeVersionId },
});

const packed = ({ lessons, score, report }: Timetable): Pick<Version, keyof Timetable> => ({
  lessons: packRemembering(lessons),
  score,
  report,
});

/** Later than every other version's, unless a wrong clock gave that, so that "newest" holds. */
const creationStamp = (copy: SchoolCopy, now: number): string =>
  stampAfter(versionsNewestFirst(copy).find(({ createdAt }) => !isAhead(createdAt, now))?.createdAt, now);

export const createVersionActions = ({ edit }: SchoolEditor, newId: () => string): VersionActions => ({
  saveGenerated: async ({ week, nameFor, replacing, evenIfWorse, deleteId, ...timetable }) => {
    let id = newId();
    await edit((copy, { now, isPro, open }) => {
      const target = generationTargetOf(copy, isPro);
      const replaced = 'versionId' in target ? unlocked(copy, target.versionId) : null;
      if (replaced) checkReplacement(open, timetable.lessons, { replacing, evenIfWorse });
      id = replaced?.id ?? id;
      const version = put({
        ...replaced,
        id,
        name: replaced?.name ?? nextName(copy, nameFor),
        createdAt: creationStamp(copy, now),
        status: 'generated',
        statusBeforeLock: null,
        unlockedAt: replaced?.unlockedAt ?? null,
        week: weekOf(week),
        ...packed(timetable),
      });
      return [...(deleteId && target.kind === 'full' ? [deletion(copy, deleteId)] : []), version, activation(copy, id)];
    });
    return id;
  },

  saveEdits: (id, { status = 'edited', week, from, ...timetable }) =>
    edit((copy) => {
      const version = unlocked(copy, id);
      const madeFor = week && !isSameWeek(week, version.week) ? weekOf(week) : version.week;
      const unseen = from && !isEqual(from, lessonsOf(version, copy)) ? [LESSONS] : [];
      return [{ ...put({ ...version, ...packed(timetable), status, week: madeFor }), unseen }];
    }),

  duplicate: async (originalId, name) => {
    const id = newId();
    await edit((copy, { now }) => {
      const original = withoutLock(existing(copy, originalId));
      const lessons = packRemembering(lessonsOf(original, copy));
      const createdAt = creationStamp(copy, now);
      return [
        put({ ...original, id, name: freeName(copy, name ?? original.name), createdAt, unlockedAt: null, lessons }),
      ];
    });
    return id;
  },

  rename: (id, name) => edit((copy) => [put({ ...unlocked(copy, id), name: validVersionName(name) })]),

  lock: (id) =>
    edit((copy, { open }) => {
      const version = existing(copy, id);
      if (version.status === 'locked') return [];
      return [put({ ...version, status: 'locked', statusBeforeLock: version.status, snapshot: open.data })];
    }),

  unlock: (id) =>
    edit((copy, { now }) => {
      const version = existing(copy, id);
      if (version.status !== 'locked') return [];
      return [put({ ...withoutLock(version), unlockedAt: stampOfAction(copy, [put(version)], now) })];
    }),

  remove: (id) =>
    edit((copy) => {
      if (schoolOf(copy)?.activeVersionId !== id) return [deletion(copy, id)];
      const successor = versionsNewestFirst(copy).find((version) => version.id !== id);
      return [deletion(copy, id), activation(copy, successor?.id ?? null)];
    }),

  setActive: (id) => edit((copy) => [activation(copy, existing(copy, id).id)]),
});
