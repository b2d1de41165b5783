import { useIsFocused } from '@react-navigation/native';
import { precheck, type SchoolData, searchProofs } from '@school-timetable/timetable';
import { createWording, type WordingLanguage } from '@school-timetable/wording';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRoutes } from '../../navigation/routes';
import { useWork } from '../../stores';

type Props = {
  data: SchoolData;
  /** False while a complete timetable may show that there is no proof to find. */
  isInDoubt: boolean;
};

/** That the school is blocked or proved impossible, with the first reason. Generate lists them all. */
export const Obstacles = ({ data, isInDoubt }: Props): ReactElement | null => {
  const { t, i18n } = useTranslation();
  const navigation = useRoutes();
  const blockers = precheck(data);
  const search = useCallback(() => searchProofs(data), [data]);
  const proofs = useWork(useIsFocused() && isInDoubt && blockers.length === 0 ? search : null);
  const [blocker] = blockers;
  const proof = proofs?.[0];
  if (blocker ? blocker.kind === 'nothingToPlace' : !proof) return null;

  const words = createWording(i18n.language as WordingLanguage, data);
  const message = blocker
    ? `${t('dashboard.blocked', { count: blockers.length })} ${words.blocker(blocker).text}`
    : `${t('dashboard.impossible')} ${words.proof(proof!).text}`;
  return (
    <Banner
      tone={blocker ? 'danger' : 'warning'}
      message={message}
      action={{ label: t('dashboard.show'), onPress: () => navigation.navigate('Generate') }}
    />
  );
};
