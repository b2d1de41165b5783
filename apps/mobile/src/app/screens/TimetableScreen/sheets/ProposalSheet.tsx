import {
  type Changes,
  changesBetween,
  effectBetween,
  inspect,
  type Inspection,
  isStale,
  type Lesson,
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
import { useWork } from '../../../stores';
import { useData, useEditor, useEditorState, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

type Kind = 'repair' | 'improve';
type Preview = { before: Inspection; after: Inspection; changes: Changes; effect: ReturnType<typeof effectBetween> };

function* preview(data: SchoolData, lessons: readonly Lesson[], proposed: readonly Lesson[]): Work<Preview> {
  const after = inspect(data, proposed);
  yield;
  const changes = changesBetween(data, lessons, proposed);
  yield;
  return { before: inspect(data, lessons), after, changes, effect: effectBetween(data, lessons, proposed) };
}

const outcomeOf = (t: TFunction, kind: Kind, { before, after }: Preview): ReactElement => {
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

const isBetter = ({ before, after }: Preview): boolean =>
  after.placed > before.placed || after.points > before.points || after.discomfort < before.discomfort;

type Props = {
  kind: Kind;
  /** Undefined while it is being looked for. `waiting` shows meanwhile. */
  proposed: readonly Lesson[] | undefined;
  waiting: ReactElement;
};

/** What Repair or Improve would do, who would need a new sheet, and how the timetable would stand after it. */
export const ProposalSheet = ({ kind, proposed, waiting }: Props): ReactElement => {
  const { t } = useTranslation();
  const { applyProposal } = useEditor();
  const data = useData();
  const lessons = useLessons();
  const words = useWords();
  const isForOtherWeek = useEditorState(({ version }) => isStale(version, data.school));
  const start = useCallback(() => preview(data, lessons, proposed!), [data, lessons, proposed]);
  const found = useWork(proposed ? start : null);
  const moves = found?.changes.moves ?? [];
  const isWorthApplying = !!found && (kind === 'repair' ? moves.length > 0 || isForOtherWeek : isBetter(found));

  const body = (): ReactElement => {
    if (!found) return waiting;
    if (kind === 'improve' && !isWorthApplying) {
      return <NothingYet icon="check" title={t('timetable.noBetter')} hint={t('timetable.noBetterHint')} />;
    }
    const effect = words.effect({ moves, effect: found.effect });
    const header = (
      <>
        {outcomeOf(t, kind, found)}
        <Remark>{`${words.repair({ moves })} ${effect && `${effect}.`}`.trim()}</Remark>
      </>
    );
    return <FindingList header={header} groups={moves.length > 0 ? changeGroups(t, words, data, found.changes) : []} />;
  };
  const footer = (
    <ActionButton
      kind="main"
      label={t('timetable.apply')}
      disabled={!isWorthApplying}
      onPress={() => applyProposal(kind, { moves })}
    />
  );
  return (
    <EditorSheet title={t(`timetable.${kind}`)} layout="tall" footer={footer}>
      {body()}
    </EditorSheet>
  );
};
