import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { HandOver, HandOverOutcome, OutgoingFile } from '../../../repositories/sharing';
import { useServices } from '../../stores';
import { currentLanguage } from '../../translations/i18n';
import type { Staged } from './CaptureStage';
import type { PageContent, Source } from './paper/pages';

/** What one tap hands over: PDFs, or with `pdfs` null the spreadsheet. */
export type Batch = { name: string; pdfs: readonly { name: string; pages: readonly PageContent[] }[] | null };

export type ExportState =
  | { phase: 'idle' | 'failed' }
  /** Counts pages. `staged` has to be shown in a `CaptureStage`. */
  | { phase: 'working'; done: number; total: number; staged: Staged | null };

type ExportRun = {
  state: ExportState;
  /** Resolves to null if it failed or was stopped. */
  run: (source: Source, batch: Batch, handOver: HandOver) => Promise<HandOverOutcome | null>;
  cancel: () => void;
};

export const useExportRun = (): ExportRun => {
  const {
    printing,
    pacer,
    files: { loadExchange },
  } = useServices();
  const [state, setState] = useState<ExportState>({ phase: 'idle' });
  const current = useRef<object | null>(null);
  useEffect(() => () => void (current.current = null), []);

  const end = (phase: 'idle' | 'failed'): void => {
    current.current = null;
    setState({ phase });
  };

  const filesOf = async (source: Source, { name, pdfs }: Batch, isWanted: () => boolean): Promise<OutgoingFile[]> => {
    const total = pdfs?.flatMap(({ pages }) => pages).length ?? 0;
    const report = (done: number, staged: Staged | null): void => setState({ phase: 'working', done, total, staged });
    report(0, null);
    await pacer.nextTurn();
    if (!pdfs) {
      const { timetableWorkbook } = await loadExchange();
      const timetable = { data: source.data, lessons: source.version.lessons, language: currentLanguage() };
      return [{ name, kind: 'xlsx', bytes: await timetableWorkbook(timetable) }];
    }

    const files: OutgoingFile[] = [];
    let done = 0;
    for (const pdf of pdfs) {
      const draft = await printing.startPdf(pdf.name);
      for (const page of pdf.pages) {
        if (!isWanted()) return [];
        const before = done;
        const view = await new Promise<View>((onMounted) => report(before, { source, page, onMounted }));
        await draft.addPage(await printing.capture.toJpeg(view));
        done += 1;
      }
      files.push({ name: pdf.name, kind: 'pdf', bytes: await draft.finish() });
    }
    return files;
  };

  const run: ExportRun['run'] = (source, batch, handOver) => {
    if (current.current) return Promise.resolve(null);
    const job = {};
    current.current = job;
    const isWanted = (): boolean => current.current === job;
    const finish = (outcome: HandOverOutcome | null): HandOverOutcome | null => {
      if (!isWanted()) return null;
      end(outcome ? 'idle' : 'failed');
      return outcome;
    };
    return filesOf(source, batch, isWanted)
      .then((files) => (isWanted() ? handOver(files, batch.name) : null))
      .then(finish, () => finish(null));
  };

  return { state, run, cancel: () => end('idle') };
};
