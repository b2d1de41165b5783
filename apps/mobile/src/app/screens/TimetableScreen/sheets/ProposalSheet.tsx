import {
  type Changes,
  changesBetween,
  improve,
  inspect,
  type Inspection,
  isStale,
  type Lesson,
  type Repair,
  repair,
  type SchoolData,
  type Work,
} from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { changeGroups } from '../../../components/changeGroups';
import { FindingList } from '../../../components/FindingList';
import { NothingYet } from '../../../components/NothingYet';
import { Waiting } from '../../../components/Waiting';
import { useWork } from '../../../stores';
import { useData, useEditor, useEditorState, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

type Kind = 'repair' | 'improve';
type Proposal = { found: Repair; before: Inspection; after: Inspection; changes: Changes };

function* propose(kind: Kind, data: SchoolData, lessons: readonly Lesson[]): Work<Proposal> {
  const found = yield* (kind === 'repair' ? repair : improve)(data, lessons);
  yield;
  const after = inspect(data, found.lessons);
  yield;
  return { found, before: inspect(data, lessons), after, changes: changesBetween(data, lessons, found.lessons) };
}

const outcomeOf = (t: TFunction, kind: Kind, { before, after }: Proposal): ReactElement => {
  const scores = { before: before.score, after: after.score };
  if (kind === 'improve') {
    const message = t('timetable.improves', { ...scores, from: before.discomfort, to: after.discomfort });
    return <Banner tone="accent" icon="check" message={message} />;
  }
  const remaining = [
    after.missing > 0 && t('timetable.unplaced', { count: after.missing }),
    after.classGaps.length > 0 && t('timetable.gaps', { count: after.classGaps.length }),
  ].filter(Boolean);
  return remaining.length === 0 ? (
    <Banner tone="accent" icon="check" message={t('timetable.repairsAll', scores)} />
  ) : (
    <Banner tone="warning" message={t('timetable.repairsSome', { ...scores, remaining: remaining.join(', ') })} />
  );
};

/** What Repair or Improve would do, who would need a new sheet, and how the timetable would stand after it. */
export const ProposalSheet = ({ kind }: { kind: Kind }): ReactElement => {
  const { t } = useTranslation();
  const { applyProposal } = useEditor();
  const data = useData();
  const lessons = useLessons();
  const words = useWords();
  const mendsWeek = useEditorState(({ version }) => kind === 'repair' && isStale(version, data.school));
  const proposal = useWork(useCallback(() => propose(kind, data, lessons), [kind, data, lessons]));
  const hasMoves = !!proposal?.found.moves.length;

  const body = (): ReactElement => {
    if (!proposal) return <Waiting message={t(kind === 'repair' ? 'timetable.repairing' : 'timetable.improving')} />;
    if (kind === 'improve' && !hasMoves) {
      return <NothingYet icon="check" title={t('timetable.noBetter')} hint={t('timetable.noBetterHint')} />;
    }
    const header = (
      <>
        {outcomeOf(t, kind, proposal)}
        <Remark>{words.repair(proposal.found)}</Remark>
      </>
    );
    return <FindingList header={header} groups={hasMoves ? changeGroups(t, words, data, proposal.changes) : []} />;
  };
  const footer = (
    <ActionButton
      kind="main"
      label={t('timetable.apply')}
      disabled={!proposal || !(hasMoves || mendsWeek)}
      onPress={() => proposal && applyProposal(kind, proposal.found)}
    />
  );
  return (
    <EditorSheet title={t(`timetable.${kind}`)} layout="tall" footer={footer}>
      {body()}
    </EditorSheet>
  );
};
