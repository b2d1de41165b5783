import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { Bar, BarGap } from './Bar';
import type { Holding } from './useHand';
import type { Workspace } from './useWorkspace';

const sentenceOf = (t: TFunction, words: Wording, holding: Holding): string => {
  const { requirementId, index, fitsSomewhere, refused, chains } = holding;
  const lesson = words.requirement(requirementId);
  const noChain = chains?.length === 0 ? ` ${t('timetable.noChain')}` : '';
  if (refused) return `${words.verdict(refused)}.${noChain}`;
  if (!fitsSomewhere) return t('timetable.fitsNowhere', { lesson }) + noChain;
  return t(index === null ? 'timetable.placing' : 'timetable.moving', { lesson });
};

export const HandBar = ({ workspace, holding }: { workspace: Workspace; holding: Holding }): ReactElement => {
  const { t } = useTranslation();
  const { words, open, remove, letGo } = workspace;
  const { index, refused, chains, isSeeking } = holding;
  const tone = refused ? 'danger' : 'accent';
  return (
    <Bar sentence={sentenceOf(t, words, holding)} tone={tone} wash={tone}>
      {isSeeking && chains?.length !== 0 ? (
        <ActionButton
          kind="bare"
          tone="plain"
          icon="swap"
          label={t('timetable.makeRoom')}
          busy={!chains}
          onPress={() => open({ name: 'chains' })}
        />
      ) : (
        index !== null && (
          <ActionButton
            kind="bare"
            tone="plain"
            icon="delete"
            label={t('timetable.remove')}
            onPress={() => remove(index)}
          />
        )
      )}
      <BarGap />
      <ActionButton kind="bare" tone="plain" label={t('common.cancel')} onPress={letGo} />
    </Bar>
  );
};
