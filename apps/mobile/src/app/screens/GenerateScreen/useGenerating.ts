import { type Draft, type GenerationProgress, type Lesson, summariseReport } from '@school-timetable/timetable';
import { useEffect, useRef, useState } from 'react';

import { type GenerationRun, randomSeed, runGeneration } from '../../../usecases/runGeneration';
import { useSaveGenerated, useSchoolData, useServices, useVersionToReplace } from '../../stores';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';

/** What the user decided before the start. `deleteId` is deleted only once the new timetable is saved. */
export type Decisions = { pinned: readonly Lesson[]; deleteId?: string };

export type Stage =
  | { name: 'ready'; error?: string; wasDeclined?: boolean }
  | { name: 'running'; progress: GenerationProgress | null }
  | { name: 'unsaved'; draft: Draft; error: string; retry: (() => void) | null }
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
  const saveGenerated = useSaveGenerated();
  const replacing = useVersionToReplace();
  const [stage, setStage] = useState<Stage>({ name: 'ready' });
  const run = useRef<GenerationRun>(null);
  useEffect(() => () => run.current?.cancel(), []);

  const save = (draft: Draft, timetable: Parameters<typeof saveGenerated>[0]): void =>
    void saveGenerated(timetable).then(
      (versionId) => setStage(versionId ? { name: 'saved', draft, versionId } : { name: 'ready', wasDeclined: true }),
      (failure: unknown) => {
        const unsaved = { name: 'unsaved', draft, error: problemText(t, failure) } as const;
        const retry = (): void => {
          setStage({ ...unsaved, retry: null });
          save(draft, timetable);
        };
        setStage({ ...unsaved, retry });
      },
    );

  const start = ({ pinned, deleteId }: Decisions): void => {
    run.current?.cancel();
    setStage({ name: 'running', progress: null });
    const onProgress = (progress: GenerationProgress): void => setStage({ name: 'running', progress });
    run.current = runGeneration({ data, pinned, seed: randomSeed(), onProgress }, services.pacer);
    run.current.result.then(
      (generated) => {
        if (!generated) return;
        const { lessons, report } = generated;
        const summary = { score: report.score, report: summariseReport(report) };
        save(generated, { lessons, ...summary, week: data.school, replacing, deleteId });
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
