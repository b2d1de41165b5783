import { Keyboard } from 'react-native';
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

type Asking = {
  asked: (Question & { answer: (agreed: boolean) => void }) | null;
  /** The mounted dialog hosts, innermost last. */
  hosts: string[];
};

export const useAsking = create<Asking>(() => ({ asked: null, hosts: [] }));

export const withdrawQuestion = (): void => useAsking.getState().asked?.answer(false);

/** Asks in the app's own dialog, and resolves to whether the user agreed. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    Keyboard.dismiss();
    withdrawQuestion();
    const answer = (agreed: boolean): void => {
      useAsking.setState({ asked: null });
      resolve(agreed);
    };
    useAsking.setState({ asked: { ...question, answer } });
  });

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    action: i18n.t('common.discard'),
    cancel: i18n.t('common.keepEditing'),
    destructive: true,
  });
