import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { HandOver } from '../../../repositories/sharing';
import { useServices } from '../../stores';
import type { Staged } from './CaptureStage';
import type { PageContent } from './PaperPage';

export type ExportJob = { name: string; pages: readonly PageContent[]; handOver: HandOver };

export type ExportState =
  | { phase: 'idle' | 'failed' }
  /** `staged` has to be shown in a `CaptureStage`. It is null once all pages are captured. */
  | { phase: 'working'; done: number; total: number; staged: Staged | null };

type PdfExport = {
  state: ExportState;
  /** Resolves to whether the file was handed over. */
  run: (job: ExportJob) => Promise<boolean>;
  cancel: () => void;
};

export const usePdfExport = (): PdfExport => {
  const { capture, startPdf } = useServices().printing;
  const [state, setState] = useState<ExportState>({ phase: 'idle' });
  const current = useRef<ExportJob | null>(null);
  useEffect(() => () => void (current.current = null), []);

  const end = (phase: 'idle' | 'failed'): void => {
    current.current = null;
    setState({ phase });
  };

  const run = async (job: ExportJob): Promise<boolean> => {
    if (current.current) return false;
    current.current = job;
    const isWanted = (): boolean => current.current === job;
    const report = (done: number, staged: Staged | null): void =>
      setState({ phase: 'working', done, total: job.pages.length, staged });
    try {
      const pdf = await startPdf(job.name);
      for (const [done, page] of job.pages.entries()) {
        const view = await new Promise<View>((onMounted) => report(done, { page, onMounted }));
        await pdf.addPage(await capture.toJpeg(view));
        if (!isWanted()) return false;
      }
      report(job.pages.length, null);
      const bytes = await pdf.finish();
      const outcome = isWanted() && (await job.handOver([{ name: job.name, kind: 'pdf', bytes }]));
      if (isWanted()) end('idle');
      return outcome === 'done';
    } catch {
      if (isWanted()) end('failed');
      return false;
    }
  };

  return { state, run, cancel: () => end('idle') };
};
