import type { Lesson, TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { type GenerationTarget, useVersions } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { VersionRow } from '../VersionsScreen/VersionRow';
import type { Decisions } from './useGenerating';

type Question = { about: 'edits'; name: string; byHand: Lesson[]; isReplaced: boolean } | { about: 'versionToDelete' };

/** What has to be asked before generating, in order. */
export const questionsFor = (target: GenerationTarget, active: TimetableVersion | null): Question[] => {
  const byHand = active?.lessons.filter(({ manual }) => manual) ?? [];
  const isReplaced = target.kind === 'replace';
  const questions: Question[] = [];
  if (active && (byHand.length > 0 || (isReplaced && active.status === 'edited'))) {
    questions.push({ about: 'edits', name: active.name, byHand, isReplaced });
  }
  if (target.kind === 'full') questions.push({ about: 'versionToDelete' });
  return questions;
};

type Answer = (answer: Partial<Decisions>) => void;

const Edits = ({ question, onAnswer }: { question: Question & { about: 'edits' }; onAnswer: Answer }): ReactElement => {
  const { t } = useTranslation();
  const { name, byHand, isReplaced } = question;
  return (
    <>
      <Banner icon="edit" message={t('generate.hasEdits', { name })} />
      {byHand.length > 0 && (
        <ListRow
          icon="pin"
          tone="accent"
          title={t('generate.keep', { count: byHand.length })}
          detail={t('generate.keepDetail')}
          onPress={() => onAnswer({ pinned: byHand })}
        />
      )}
      <ListRow
        icon="generate"
        tone={isReplaced ? 'danger' : undefined}
        title={t('generate.afresh')}
        detail={t(isReplaced ? 'generate.afreshLoses' : 'generate.afreshKeeps', { name })}
        onPress={() => onAnswer({ pinned: [] })}
      />
    </>
  );
};

const VersionToDelete = ({ onAnswer }: { onAnswer: Answer }): ReactElement => {
  const { t } = useTranslation();
  const versions = useVersions();
  const isAllLocked = versions.every(({ status }) => status === 'locked');
  return (
    <>
      <Banner
        tone="warning"
        message={t(isAllLocked ? 'generate.allLocked' : 'generate.full', { total: versions.length })}
      />
      {[...versions].reverse().map((version) => (
        <VersionRow
          key={version.id}
          version={version}
          disabled={version.status === 'locked'}
          onPress={() => onAnswer({ deleteId: version.id })}
        />
      ))}
    </>
  );
};

type Props = { questions: Question[]; onCancel: () => void; onAnswered: (decisions: Decisions) => void };

export const Questions = ({ questions, onCancel, onAnswered }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const [{ step, decisions }, setAnswers] = useState({ step: 0, decisions: { pinned: [] } as Decisions });
  const question = questions[step];
  const answer: Answer = (given) => {
    const next = { ...decisions, ...given };
    if (step + 1 < questions.length) setAnswers({ step: step + 1, decisions: next });
    else onAnswered(next);
  };

  if (!question) return null;
  return (
    <Sheet title={t(`generate.${question.about}Title`)} layout="rows" onClose={onCancel}>
      {question.about === 'edits' ? (
        <Edits question={question} onAnswer={answer} />
      ) : (
        <VersionToDelete onAnswer={answer} />
      )}
    </Sheet>
  );
};
