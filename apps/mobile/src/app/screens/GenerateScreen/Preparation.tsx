import { useIsFocused } from '@react-navigation/native';
import { inspect, precheck, searchProofs } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { FindingList, findingsOf } from '../../components/FindingList';
import { ListRow } from '../../components/ListRow';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { GapsToAllow } from '../../components/QualityReport/GapsToAllow';
import { Waiting } from '../../components/Waiting';
import { Words } from '../../components/Words';
import { useAttempt } from '../../forms/useAttempt';
import { useFollow } from '../../navigation/useFollow';
import { useActiveVersion, useGenerationTarget, useSchoolData, useServices, useUnlock, useWork } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { useWording } from '../../translations/useWording';
import { Questions, questionsFor } from './Questions';
import type { Decisions } from './useGenerating';

type Props = { error?: string; wasDeclined?: boolean; startsAtOnce: boolean; onStart: (decisions: Decisions) => void };

/** The pre-check and the proofs, which follow the school's data, and what generating will replace. */
export const Preparation = ({ error, wasDeclined, startsAtOnce, onStart }: Props): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const unlock = useUnlock();
  const data = useSchoolData();
  const active = useActiveVersion();
  const target = useGenerationTarget();
  const words = useWording();
  const follow = useFollow();
  const saving = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const [dataAtFirst] = useState(data);

  const blockers = precheck(data);
  const isBlocked = blockers.length > 0;
  const search = useCallback(() => searchProofs(data), [data]);
  const proofs = useWork(useIsFocused() && !isBlocked ? search : null);

  const questions = questionsFor(target, active);
  const begin = (): void => (questions.length > 0 ? setAsking(true) : onStart({ pinned: [] }));
  const isPlainSailing = proofs?.length === 0 && target.kind === 'new' && questions.length === 0;
  const beginUnasked = useEffectEvent(() => onStart({ pinned: [] }));
  useEffect(() => {
    if (startsAtOnce && isPlainSailing && data === dataAtFirst) beginUnasked();
  }, [startsAtOnce, isPlainSailing, data, dataAtFirst]);

  const allowGaps = (classIds: readonly string[]): Promise<void> =>
    records.saveMany(
      data.classes
        .filter(({ id }) => classIds.includes(id))
        .map((from) => ({ type: 'class', record: { ...from, gapsAllowed: true }, from })),
    );

  const body = (): ReactElement => {
    if (isBlocked) {
      const findings = findingsOf(blockers, words.blocker);
      return (
        <FindingList
          header={<Banner tone="danger" message={t('generate.blocked', { count: blockers.length })} />}
          groups={[{ title: t('generate.toFix'), tone: 'danger', findings, shownAtFirst: Infinity }]}
          onFollow={follow}
        />
      );
    }
    if (!proofs) return <Waiting message={t('generate.checking')} />;
    if (proofs.length > 0) {
      const findings = findingsOf(proofs, words.proof);
      return (
        <FindingList
          header={
            <>
              <Banner tone="warning" message={t('generate.impossible')} />
              <GapsToAllow
                data={data}
                onFollow={follow}
                renderAction={(classIds) => (
                  <ListRow
                    tone="accent"
                    icon="edit"
                    title={t('generate.allowGaps', { count: classIds.length })}
                    onPress={() => saving.attempt(() => allowGaps(classIds))}
                  />
                )}
              />
            </>
          }
          groups={[{ title: t('report.proofs'), tone: 'warning', findings, shownAtFirst: 2 }]}
          onFollow={follow}
        />
      );
    }
    const lessons = t('generate.lessons', { count: inspect(data, []).required });
    const classes = t('generate.classes', { count: data.classes.length });
    return (
      <NothingYet icon="generate" title={t('generate.ready')} hint={t('generate.readyHint', { lessons, classes })} />
    );
  };

  const footer = (
    <>
      {!isBlocked && active && target.kind !== 'locked' && (
        <Words size="small" tone="muted" centered>
          {t(target.kind === 'replace' ? 'generate.replaces' : 'generate.addsVersion', { name: active.name })}
        </Words>
      )}
      <ActionButton
        kind="main"
        label={t(proofs?.length ? 'generate.anyway' : 'generate.start')}
        disabled={!proofs || target.kind === 'locked'}
        onPress={begin}
      />
    </>
  );
  return (
    <Page title={t('sections.Generate')} error={error ?? saving.error} footer={footer}>
      {wasDeclined && <Banner message={t('generate.declined')} />}
      {target.kind === 'locked' && active && (
        <Banner
          tone="warning"
          icon="lock"
          message={t('generate.locked', { name: active.name })}
          action={{
            label: t('timetable.unlock'),
            onPress: () => saving.attempt(() => unlock(active)),
          }}
        />
      )}
      {body()}
      {isAsking && <Questions questions={questions} onCancel={() => setAsking(false)} onAnswered={onStart} />}
    </Page>
  );
};
