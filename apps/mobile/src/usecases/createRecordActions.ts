import type { RecordType, Requirement } from '@school-timetable/timetable';

import type { Fields, SchoolCopy } from '../repositories/deviceData';
import { type Edit, liveRecords } from './copy/entries';
import { validFields } from './copy/validation';
import { activeVersionOf, lessonsOf, versionsNewestFirst } from './copy/versions';
import type { SchoolEditor } from './createSchoolEditor';

export type RecordToSave = { [Type in RecordType]: { type: Type; record: Fields<Type> } }[RecordType];

/** What else a deletion touches. `lessons` counts those in the active version, and `lockedVersions` holds names. */
export type Removal = { requirements: number; lessons: number; lockedVersions: string[] };

/** These work on the open school. */
export type RecordActions = {
  newId: () => string;
  save: <Type extends RecordType>(type: Type, record: Fields<Type>) => Promise<void>;
  /** All of them or none. */
  saveMany: (records: readonly RecordToSave[]) => Promise<void>;
  previewRemoval: (type: RecordType, id: string) => Removal;
  /** Deletes the record and the requirements that use it. */
  remove: (type: RecordType, id: string) => Promise<void>;
};

const requirementsUsing = (copy: SchoolCopy, type: RecordType, id: string): Requirement[] =>
  type === 'requirement' ? [] : liveRecords(copy, 'requirement').filter((each) => each[`${type}Id`] === id);

export const createRecordActions = (editor: SchoolEditor, newId: () => string): RecordActions => {
  const saveMany: RecordActions['saveMany'] = (records) =>
    editor.edit((copy) =>
      records.map(({ type, record: input }) => {
        const record = validFields(type, copy.id, input);
        return { type, id: record.id, record };
      }),
    );

  return {
    newId,
    saveMany,
    save: (type, record) => saveMany([{ type, record } as RecordToSave]),

    previewRemoval: (type, id) => {
      const copy = editor.current();
      const requirements = requirementsUsing(copy, type, id);
      const going = new Set([id, ...requirements.map((requirement) => requirement.id)]);
      const active = activeVersionOf(copy);
      const lessons = active && active.status !== 'locked' ? lessonsOf(active, copy) : [];
      return {
        requirements: requirements.length,
        lessons: lessons.filter(({ requirementId }) => going.has(requirementId)).length,
        lockedVersions: versionsNewestFirst(copy)
          .filter((version) => version.status === 'locked' && version.lessons.ids.some((used) => going.has(used)))
          .map(({ name }) => name),
      };
    },

    remove: (type, id) =>
      editor.edit((copy) => [
        { type, id, record: null },
        ...requirementsUsing(copy, type, id).map((each): Edit => ({ type: 'requirement', id: each.id, record: null })),
      ]),
  };
};
