import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitsSomewhere, type Hand } from '../../../usecases/editor/hand';
import { ActionButton } from '../../components/ActionButton';
import { Bar, BarGap } from './Bar';
import { useEditor, useWords } from './editorContext';

const sentenceOf = (t: TFunction, words: Wording, hand: Hand): string => {
  const { requirementId, length, from, refused, chains } = hand;
  const lesson = words.block(requirementId, length);
  const noChain = chains?.length === 0 ? ` ${t('timetable.noChain')}` : '';
  if (refused) return `${words.verdict(refused)}.${noChain}`;
  if (!fitsSomewhere(hand)) return t('timetable.fitsNowhere', { lesson }) + noChain;
  const where = t(length > 1 ? 'timetable.tapStart' : 'timetable.tapPlace');
  return `${t(from ? 'timetable.moving' : 'timetable.placing', { lesson })} ${where}`;
};

export const HandBar = ({ hand }: { hand: Hand }): ReactElement => {
  const { t } = useTranslation();
  const { open, remove, drop } = useEditor();
  const words = useWords();
  const { from, refused, chains } = hand;
  const tone = refused ? 'danger' : 'accent';
  return (
    <Bar sentence={sentenceOf(t, words, hand)} tone={tone} wash={tone}>
      {chains?.length ? (
        <ActionButton
          kind="bare"
          tone="plain"
          icon="swap"
          label={t('timetable.makeRoom')}
          busy={chains === 'seeking'}
          onPress={() => open({ name: 'chains' })}
        />
      ) : (
        from && (
          <ActionButton
            kind="bare"
            tone="plain"
            icon="delete"
            label={t('timetable.remove')}
            onPress={() => remove(from.index)}
          />
        )
      )}
      <BarGap />
      <ActionButton kind="bare" tone="plain" label={t('common.cancel')} onPress={() => drop(null)} />
    </Bar>
  );
};
