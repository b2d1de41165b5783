import { useIsFocused } from '@react-navigation/native';
import {
  type Blocker,
  compileInSlices,
  precheck,
  type Proof,
  type SchoolData,
  searchProofs,
  type Work,
} from '@school-timetable/timetable';
import { createWording } from '@school-timetable/wording';
import { type ReactElement, useCallback } from 'react';

import { Banner } from '../../components/Banner';
import { useRoutes } from '../../navigation/routes';
import { useWork } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

type Props = {
  data: SchoolData;
  /** False while a complete timetable may show that there is nothing to find. */
  isInDoubt: boolean;
};

function* findObstacles(data: SchoolData): Work<{ blockers: Blocker[]; proofs: Proof[] }> {
  yield* compileInSlices(data);
  const blockers = precheck(data);
  return { blockers, proofs: blockers.length > 0 ? [] : yield* searchProofs(data) };
}

/** That the school is blocked or proved impossible, with the first reason. Generate lists them all. */
export const Obstacles = ({ data, isInDoubt }: Props): ReactElement | null => {
  const { t, language } = useTranslation();
  const navigation = useRoutes();
  const find = useCallback(() => findObstacles(data), [data]);
  const { blockers = [], proofs = [] } = useWork(useIsFocused() && isInDoubt ? find : null) ?? {};
  const [blocker] = blockers;
  const [proof] = proofs;
  if (blocker ? blocker.kind === 'nothingToPlace' : !proof) return null;

  const words = createWording(language, data);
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
