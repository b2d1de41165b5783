import type { TFunction } from 'i18next';

import { problemOf } from '../stores';
import { refusals } from './en';

/** A server's refusal in words. A newer server may send a code that this app does not know. */
export const refusalText = (t: TFunction, code: string): string =>
  code in refusals ? t(`refusals.${code as keyof typeof refusals}`) : t('problems.unexpected');

/** What any action or request rejected with, in words. */
export const problemText = (t: TFunction, error: unknown): string => {
  const problem = problemOf(error);
  return problem.kind === 'refused' ? refusalText(t, problem.code) : t(`problems.${problem.kind}`);
};
