import { create } from 'zustand';

import { i18n } from '../translations/i18n';

export type Question = {
  title: string;
  message?: string;
  /** The verb on the button that agrees, such as "Delete". */
  action: string;
  cancel?: string;
  destructive?: boolean;
};

/** `alternative` is a second, milder way to go ahead. */
type Choice = Question & { alternative?: string };
type Answer = 'action' | 'alternative' | null;

export const useAsked = create<(Choice & { answer: (answer: Answer) => void }) | null>(() => null);

export const withdrawQuestion = (): void => useAsked.getState()?.answer(null);

/** Asks in the app's own dialog. Resolves to null if the user cancels. */
export const choose = (choice: Choice): Promise<Answer> =>
  new Promise((resolve) => {
    withdrawQuestion();
    const answer = (given: Answer): void => {
      useAsked.setState(null, true);
      resolve(given);
    };
    useAsked.setState({ ...choice, answer }, true);
  });

/** Resolves to whether the user agreed. */
export const confirm = async (question: Question): Promise<boolean> => (await choose(question)) === 'action';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    action: i18n.t('common.discard'),
    cancel: i18n.t('common.keepEditing'),
    destructive: true,
  });
