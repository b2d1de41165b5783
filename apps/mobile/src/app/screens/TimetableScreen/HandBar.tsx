import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import { type ReactElement, useDeferredValue } from 'react';

import { fitsSomewhere, type Hand } from '../../../usecases/editor/hand';
import { ActionButton } from '../../components/ActionButton';
import { useTranslation } from '../../translations/useTranslation';
import { Bar, BarGap } from './Bar';
import { useEditor, useEditorState, useWords } from './editorContext';

const PLAIN = { kind: 'bare', tone: 'plain' } as const;

const sentenceOf = (t: TFunction, words: Wording, hand: Hand): string => {
  const { requirementId, length, from, refused, chains } = hand;
  const lesson = words.block(requirementId, length);
  const noChain = chains?.length === 0 ? ` ${t('timetable.noChain')}` : '';
  if (refused) return `${words.verdict(refused)}.${noChain}`;
  if (!fitsSomewhere(hand)) return t('timetable.fitsNowhere', { lesson }) + noChain;
  const where = t(length > 1 ? 'timetable.tapStart' : 'timetable.tapPlace');
  return `${t(from ? 'timetable.moving' : 'timetable.placing', { lesson })} ${where}`;
};

const Actions = ({ hand }: { hand: Hand }): ReactElement => {
  const { t } = useTranslation();
  const { open, remove } = useEditor();
  const { from, chains } = hand;
  const isSeeking = chains === 'seeking';
  if (isSeeking || chains?.length) {
    const onPress = (): void => open({ name: 'chains' });
    return <ActionButton {...PLAIN} icon="swap" label={t('timetable.makeRoom')} busy={isSeeking} onPress={onPress} />;
  }
  return (
    <>
      {from && (
        <ActionButton {...PLAIN} icon="delete" label={t('timetable.remove')} onPress={() => remove(from.index)} />
      )}
      {fitsSomewhere(hand) && (
        <ActionButton {...PLAIN} icon="star" label={t('timetable.offers')} onPress={() => open({ name: 'offers' })} />
      )}
    </>
  );
};

/** While a lesson is dragged, it says what dropping it there would do. */
export const HandBar = ({ hand }: { hand: Hand }): ReactElement => {
  const { t } = useTranslation();
  const { drop } = useEditor();
  const words = useWords();
  // The lesson moves first, and the words follow.
  const aimed = useDeferredValue(useEditorState((state) => (state.aimed?.kind === 'current' ? null : state.aimed)));
  const tone = (aimed ?? hand.refused)?.kind === 'refused' ? 'danger' : 'accent';
  return (
    <Bar sentence={aimed ? `${words.verdict(aimed)}.` : sentenceOf(t, words, hand)} tone={tone} wash={tone}>
      <Actions hand={hand} />
      <BarGap />
      <ActionButton {...PLAIN} label={t('common.cancel')} onPress={() => drop(null)} />
    </Bar>
  );
};
