import { create } from 'zustand';

/** `id` is the same at each try, so that sending again after a lost reply files one ticket. */
export type SupportDraft = { id: string; subject: string; message: string };

/** By account. It outlives the form, which an ended session takes away without asking. */
export const useSupportDrafts = create<Partial<Record<string, SupportDraft>>>(() => ({}));

export const keepDraft = (accountId: string, draft: SupportDraft | undefined): void =>
  useSupportDrafts.setState({ [accountId]: draft });
