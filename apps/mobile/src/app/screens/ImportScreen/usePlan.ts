import type { Backup, Layout, Plan, Source } from '@school-timetable/exchange';
import { lookAlikeKey } from '@school-timetable/timetable';
import { useEffect, useMemo, useState } from 'react';

import type { Exchange } from '../../../repositories/files';
import { useSchools, useServices, useWork } from '../../stores';
import type { Content } from './Start';

/** Reading takes about this share of the whole. */
const READING = 0.6;

type Choices = { into: Backup; layout: Layout | undefined; leavesVersions: boolean };

type Planning = { source: Source | undefined; plan: Plan | undefined; percent: number; isUnreadable: boolean };

/** Reads the content once, and plans again whenever the school or a choice changes. Unmounting cancels it. */
export const usePlan = (exchange: Exchange, content: Content, { into, layout, leavesVersions }: Choices): Planning => {
  const { imports } = useServices();
  const [bytes, setBytes] = useState<Uint8Array>();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [percent, setPercent] = useState(0);

  const refused = useMemo(
    () => (typeof content === 'string' ? null : exchange.refusalBySize(content.size ?? 0)),
    [exchange, content],
  );
  useEffect(() => {
    if (typeof content !== 'string' && !refused) content.read().then(setBytes, () => setIsUnreadable(true));
  }, [content, refused]);

  const held = typeof content === 'string' ? content : bytes;
  const read = useMemo(
    () =>
      held === undefined
        ? null
        : () => exchange.readSource(held, (share) => setPercent(Math.round(share * READING * 100))),
    [exchange, held],
  );
  const source = useWork(read) ?? refused ?? undefined;
  const nameInFile = (source?.kind === 'school' && source.backup?.data.school.name) || '';
  // Restored beside its original, a school could not be told from it.
  const keepsName = useSchools().some(({ name }) => lookAlikeKey(name) === lookAlikeKey(nameInFile));
  const makePlan = useMemo(() => {
    const onProgress = (share: number): void => setPercent(Math.round((READING + share * (1 - READING)) * 100));
    return source
      ? () => exchange.planImport(source, { into, layout, leavesVersions, keepsName, newId: imports.newId, onProgress })
      : null;
  }, [exchange, imports, source, into, layout, leavesVersions, keepsName]);
  return { source, plan: useWork(makePlan), percent, isUnreadable };
};
