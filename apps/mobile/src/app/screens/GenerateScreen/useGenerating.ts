import { type Draft, type GenerationProgress, type Lesson, summariseReport } from '@school-timetable/timetable';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type GenerationRun, runGeneration } from '../../../usecases/runGeneration';
import { type GeneratedTimetable, useSchoolData, useServices, useVersionToReplace } from '../../stores';
import { problemText } from '../../translations/problemText';

/** What the user decided before the start. `deleteId` is deleted only once the new timetable is saved. */
export type Decisions = { pinned: readonly Lesson[]; deleteId?: string };

export type Stage =
  | { name: 'ready'; error?: string }
  | { name: 'running'; progress: GenerationProgress | null }
  | { name: 'unsaved'; draft: Draft; error: string; retry: () => void }
  | { name: 'saved'; draft: Draft; versionId: string };

type Generating = {
  stage: Stage;
  start: (decisions: Decisions) => void;
  settle: () => void;
  /** Also cancels a run. */
  reset: () => void;
};

export const useGenerating = (): Generating => {
  const { t } = useTranslation();
  const services = useServices();
  const data = useSchoolData();
  const replacing = useVersionToReplace();
  const [stage, setStage] = useState<Stage>({ name: 'ready' });
  const run = useRef<GenerationRun>(null);
  useEffect(() => () => run.current?.cancel(), []);

  const save = (draft: Draft, timetable: GeneratedTimetable): void =>
    void services.versions.saveGenerated(timetable).then(
      (versionId) => setStage({ name: 'saved', draft, versionId }),
      (failure: unknown) =>
        setStage({ name: 'unsaved', draft, error: problemText(t, failure), retry: () => save(draft, timetable) }),
    );

  const start = ({ pinned, deleteId }: Decisions): void => {
    run.current?.cancel();
    setStage({ name: 'running', progress: null });
    const seed = Math.floor(Math.random() * 2 ** 32);
    const onProgress = (progress: GenerationProgress): void => setStage({ name: 'running', progress });
    run.current = runGeneration({ data, pinned, seed, onProgress }, services.pacer);
    run.current.result.then(
      (generated) => {
        if (!generated) return;
        const { lessons, report } = generated;
        const nameFor = (number: number): string => t('generate.versionName', { number });
        const summary = { score: report.score, report: summariseReport(report) };
        save(generated, { lessons, ...summary, week: data.school, nameFor, replacing, deleteId });
      },
      (failure: unknown) => setStage({ name: 'ready', error: problemText(t, failure) }),
    );
  };

  return {
    stage,
    start,
    settle: () => run.current?.settle(),
    reset: () => {
      run.current?.cancel();
      setStage({ name: 'ready' });
    },
  };
};
