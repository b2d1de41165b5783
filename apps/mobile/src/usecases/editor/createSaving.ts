import { composeReport, type SchoolData, summariseReport, type TimetableVersion } from '@school-timetable/timetable';

import type { Pacer } from '../../repositories/pacer';
import { problemOf } from '../../repositories/problem';
import type { VersionActions } from '../createVersionActions';
import { runInSlices } from '../runInSlices';
import type { EditorState } from './editorState';

/** An edit is drawn first and saved then, sooner than anyone can close the app. */
const DRAWN_WITHIN_MS = 100;

export type Saving = {
  /** The edit that is on screen but not stored. */
  unsaved: () => TimetableVersion | null;
  save: (data: SchoolData, before: TimetableVersion, edited: TimetableVersion) => void;
};

type Dependencies = {
  saveEdits: VersionActions['saveEdits'];
  pacer: Pacer;
  /** Called when the latest edit is stored, or cannot be. */
  onSettled: (failure: EditorState['failure']) => void;
};

/** Stores edits one after another. Of several that wait, only the last is stored. */
export const createSaving = ({ saveEdits, pacer, onSettled }: Dependencies): Saving => {
  let unsaved: TimetableVersion | null = null;
  /** What the user takes to be stored, so that lessons which arrive meanwhile are not overwritten unseen. */
  let from: TimetableVersion['lessons'];
  let turn = Promise.resolve();

  const store = async (data: SchoolData, edited: TimetableVersion): Promise<void> => {
    const { id, lessons, week, status } = edited;
    const isLatest = (): boolean => unsaved === edited;
    try {
      const report = await runInSlices(composeReport(data, lessons), pacer, isLatest);
      if (!report) return;
      await saveEdits(id, { lessons, score: report.score, report: summariseReport(report), week, status, from });
      from = lessons;
      if (!isLatest()) return;
      unsaved = null;
      onSettled(null);
    } catch (error) {
      if (!isLatest()) return;
      const canRetry = !['locked', 'missing'].includes(problemOf(error).kind);
      if (!canRetry) unsaved = null;
      onSettled({ error, canRetry });
    }
  };

  return {
    unsaved: () => unsaved,
    save: (data, before, edited) => {
      if (!unsaved) from = before.lessons;
      unsaved = edited;
      const drawn = new Promise((resolve) => setTimeout(resolve, DRAWN_WITHIN_MS));
      turn = Promise.all([turn, drawn]).then(() => store(data, edited));
    },
  };
};
