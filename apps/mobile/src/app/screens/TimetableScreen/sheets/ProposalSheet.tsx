import {
  composeReport,
  DISCOMFORT_NAMES,
  type Effect,
  effectBetween,
  inspect,
  type Inspection,
  isStale,
  type Lesson,
  type Report,
  type SchoolData,
  type Work,
} from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { changeGroups, listChanges, type ListedChanges } from '../../../components/changeGroups';
import { FindingList } from '../../../components/FindingList';
import { ListRow } from '../../../components/ListRow';
import { NothingYet } from '../../../components/NothingYet';
import { emptyHourGroups, hasFindings } from '../../../components/QualityReport/reportGroups';
import { useWork } from '../../../stores';
import { useTranslation } from '../../../translations/useTranslation';
import { useWording } from '../../../translations/useWording';
import { useData, useEditor, useEditorState, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

type Kind = 'repair' | 'improve';
type Preview = { before: Inspection; after: Report; changes: ListedChanges; effect: Effect };

function* preview(data: SchoolData, lessons: readonly Lesson[], proposed: readonly Lesson[]): Work<Preview> {
  const after = yield* composeReport(data, proposed);
  yield;
  const changes = yield* listChanges({ data, lessons }, { data, lessons: proposed });
  return { before: inspect(data, lessons), after, changes, effect: effectBetween(data, lessons, proposed) };
}

/** The part of an effect that is for the worse, or the part that is for the better. */
const partOf = (effect: Effect, isWorse: boolean): Effect => ({
  ...effect,
  ...Object.fromEntries(DISCOMFORT_NAMES.map((name) => [name, effect[name] > 0 === isWorse ? effect[name] : 0])),
  ...(isWorse ? { gapsClosed: 0 } : { gapsOpened: 0, pinsMoved: 0, roomTooSmall: false }),
});

const outcomeOf = (t: TFunction, kind: Kind, { before, after }: Preview): ReactElement => {
  const scores = { before: before.score, after: after.score };
  if (kind === 'improve') {
    const message = t('timetable.improves', { ...scores, from: before.discomfort, to: after.discomfort });
    return <Banner tone="accent" icon="check" message={message} />;
  }
  const remaining = [
    after.conflicts.length > 0 && t('timetable.conflicts', { count: after.conflicts.length }),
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
  const wordsAfter = useWording(proposed, data);
  const isForOtherWeek = useEditorState(({ version }) => isStale(version, data.school));
  const start = useCallback(() => preview(data, lessons, proposed!), [data, lessons, proposed]);
  const found = useWork(proposed ? start : null);
  const moves = found?.changes.moves ?? [];
  const isWorthApplying = !!found && (kind === 'repair' ? moves.length > 0 || isForOtherWeek : isBetter(found));

  const body = (): ReactElement => {
    if (!found) return waiting;
    if (kind === 'improve' && !isWorthApplying) {
      const hint = t(lessons.some(({ manual }) => manual) ? 'timetable.noBetterAroundPins' : 'timetable.noBetterHint');
      return <NothingYet icon="check" title={t('timetable.noBetter')} hint={hint} />;
    }
    const [worse, better] = [true, false].map((isWorse) =>
      words.effect({ moves, effect: partOf(found.effect, isWorse) }),
    );
    const header = (
      <>
        {outcomeOf(t, kind, found)}
        <Remark>
          {words.repair({ moves }) + (worse || moves.length === 0 ? '' : ` ${t('timetable.nothingWorse')}`)}
        </Remark>
        {!!worse && <ListRow tone="warning" icon="warning" title={t('timetable.worse')} detail={worse} />}
        {!!better && <ListRow tone="accent" icon="check" title={t('timetable.better')} detail={better} />}
      </>
    );
    const changes = moves.length > 0 ? changeGroups(t, words, found.changes) : [];
    const [first, ...others] = emptyHourGroups(t, wordsAfter, found.after).filter(hasFindings);
    const left = first ? [{ ...first, section: t('timetable.left') }, ...others] : [];
    return <FindingList header={header} groups={[...changes, ...left]} />;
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
