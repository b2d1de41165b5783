import { type HolderType, LIST_OF, type SchoolData, type TimetableVersion } from '@school-timetable/timetable';
import { useMemo } from 'react';

import { distinctNames, fileNameOf, FILES_AT_ONCE, inRunsOf, PAGES_PER_FILE } from '../../../usecases/exportFiles';
import { useWork } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import type { PageContent } from './paper/pages';
import { planWall } from './paper/planWall';
import type { Batch } from './useExportRun';

export const FORMATS = ['pages', 'files', 'wall', 'xlsx'] as const;

/** `ids` is empty for all of the type. */
export type Choice = { format: (typeof FORMATS)[number]; type: HolderType; ids: readonly string[] };

export type Holder = { id: string; name: string };

/** Those that were chosen and still exist, or else all. */
const holdersOf = (data: SchoolData, { type, ids }: Choice): readonly Holder[] => {
  const wanted = new Set(ids);
  const chosen = data[LIST_OF[type]].filter(({ id }) => wanted.has(id));
  return chosen.length > 0 ? chosen : data[LIST_OF[type]];
};

/** What the choice comes to, a tap's worth at a time. Undefined while a wall sheet is being laid out. */
export const useBatches = (data: SchoolData, version: TimetableVersion, choice: Choice): Batch[] | undefined => {
  const { t } = useTranslation();
  const { format, type } = choice;
  const startWall = useMemo(
    () =>
      choice.format === 'wall'
        ? () => planWall(t, { data, version, type: choice.type }, holdersOf(data, choice))
        : null,
    [t, data, version, choice],
  );
  const wallPages = useWork(startWall);
  const nameOf = (contents: string): string => fileNameOf([data.school.name, contents, version.name]);
  if (format === 'xlsx') return [{ name: nameOf(''), pdfs: null }];

  const holders = holdersOf(data, choice);
  const isAll = holders.length === data[LIST_OF[type]].length && choice.ids.length !== 1;
  const several = isAll ? t(`pdf.all.${type}`) : t(`pdf.some.${type}`, { count: holders.length });
  const who = !isAll && holders.length === 1 ? holders[0]!.name : several;
  const ofSeveral = (text: string, index: number, count: number): string =>
    count > 1 ? `${text} (${t('pdf.fileOf', { file: index + 1, files: count })})` : text;

  const pages: PageContent[] | undefined =
    format === 'wall'
      ? wallPages?.map((wall, i) => ({ wall, title: ofSeveral(who, i, wallPages.length) }))
      : holders.map(({ id, name }) => ({ holderId: id, title: name }));
  if (!pages) return undefined;

  const runs = inRunsOf(format === 'files' ? FILES_AT_ONCE : PAGES_PER_FILE, pages);
  const ownNames = format === 'files' ? distinctNames(pages.map(({ title }) => nameOf(title))) : [];
  return runs.map((run, i) => {
    const name = nameOf(ofSeveral(format === 'wall' ? t('pdf.wallOf', { who }) : who, i, runs.length));
    const ownFiles = run.map((page, j) => ({ name: ownNames[i * FILES_AT_ONCE + j]!, pages: [page] }));
    return { name, pdfs: format === 'files' ? ownFiles : [{ name, pages: run }] };
  });
};
