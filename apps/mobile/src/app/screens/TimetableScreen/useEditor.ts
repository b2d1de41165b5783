import {
  applyEdit,
  applyRepair,
  composeReport,
  type Edit,
  type EditOutcome,
  EMPTY_HISTORY,
  type History,
  recordStep,
  redo,
  type Repair,
  summariseReport,
  type TimetableVersion,
  type Travel,
  undo,
} from '@school-timetable/timetable';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { runInSlices } from '../../../usecases/runInSlices';
import { problemOf, useSchoolData, useServices } from '../../stores';
import { problemText } from '../../translations/problemText';

/** By version id. It outlives the screen, so that undo still works after a look at something else. */
const useHistories = create<Record<string, History>>(() => ({}));

/** An edit is drawn first and saved then, sooner than anyone can close the app. */
const DRAWN_WITHIN_MS = 100;

export type Refusal = EditOutcome<TimetableVersion>['refusal'];

export type Editor = {
  /** With the latest edit, even while that is being saved. */
  version: TimetableVersion;
  /** These two give the refusal, if there is one. */
  apply: (edit: Edit) => Refusal;
  applyRepair: (repair: Repair) => Refusal;
  /** Null when there is no step to take. */
  undo: (() => void) | null;
  redo: (() => void) | null;
  /** Why the last edit is not saved. With `retry` it is still on screen. */
  failure: { message: string; retry?: () => void } | null;
};

export const useEditor = (stored: TimetableVersion): Editor => {
  const { t } = useTranslation();
  const { versions, pacer } = useServices();
  const data = useSchoolData();
  const history = useHistories((histories) => histories[stored.id] ?? EMPTY_HISTORY);
  const [unsaved, setUnsaved] = useState<TimetableVersion | null>(null);
  const [failure, setFailure] = useState<Editor['failure']>(null);
  const latest = useRef<TimetableVersion>(null);
  const version = unsaved ?? stored;

  const save = async (edited: TimetableVersion): Promise<void> => {
    const { id, lessons, week, status } = edited;
    const isLatest = (): boolean => latest.current === edited;
    latest.current = edited;
    setUnsaved(edited);
    setFailure(null);
    try {
      await new Promise((resolve) => setTimeout(resolve, DRAWN_WITHIN_MS));
      const report = await runInSlices(composeReport(data, lessons), pacer, isLatest);
      if (!report) return;
      const summary = { score: report.score, report: summariseReport(report) };
      await versions.saveEdits(id, { lessons, ...summary, week, status });
      if (isLatest()) setUnsaved(null);
    } catch (error) {
      if (!isLatest()) return;
      const isFinal = ['locked', 'missing'].includes(problemOf(error).kind);
      if (isFinal) setUnsaved(null);
      setFailure({ message: problemText(t, error), retry: isFinal ? undefined : () => void save(edited) });
    }
  };

  const travel = (to: Travel<TimetableVersion>): void => {
    useHistories.setState({ [stored.id]: to.history });
    void save(to.version);
  };
  const take = (outcome: EditOutcome<TimetableVersion>): Refusal => {
    if (outcome.refusal === null) {
      travel({ history: recordStep(history, version, outcome.version), version: outcome.version });
    }
    return outcome.refusal;
  };
  const [back, forward] = useMemo(() => [undo(history, version), redo(history, version)], [history, version]);

  return {
    version,
    apply: (edit) => take(applyEdit(data, version, edit)),
    applyRepair: (repair) => take(applyRepair(data, version, repair)),
    undo: back && (() => travel(back)),
    redo: forward && (() => travel(forward)),
    failure,
  };
};
