import { expect, type Page } from '@playwright/test';

import { button, cell, field, heading } from './steps';

/** Works the screens as a user does, and counts what that takes. */
export const typistAt = (page: Page) => {
  const effort = { taps: 0, typedFields: 0 };
  const counted =
    <Args extends unknown[]>(kind: keyof typeof effort, cost: number, act: (...args: Args) => Promise<unknown>) =>
    async (...args: Args): Promise<void> => {
      effort[kind] += cost;
      await act(...args);
    };
  const tap = counted('taps', 1, (name: string | RegExp) => button(page, name).click());
  /** Waits for the sheet to go, since saving may lead on to another screen. */
  const save = async (): Promise<void> => {
    await tap('Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  const type = counted('typedFields', 1, (label: string, text: string) => field(page, label).fill(text));
  return {
    effort,
    tap,
    save,
    type,
    tick: counted('taps', 1, (name: string) => page.getByRole('checkbox', { name }).click()),
    tab: counted('taps', 1, (name: string) => page.getByRole('tab', { name }).click()),
    tapCell: counted('taps', 1, (day: string, period: number) => cell(page, day, period).click()),
    // One tap opens a picker, and one chooses.
    pick: counted('taps', 2, (label: string, option: string) => field(page, label).selectOption(option)),
    /** Saves the open form, and waits for the next one to be ready. */
    addAnother: async (name: string): Promise<void> => {
      await tap('Save and add another');
      await expect(page.getByText(`Added ${name}`, { exact: true })).toBeVisible();
    },
    /** Ends in Setup. */
    startSchool: async ({ email, password }: { email: string; password: string }, wayIn = 'Sign in'): Promise<void> => {
      await page.goto('/');
      await type('E-mail', email);
      await type('Password', password);
      await tap(wayIn);
      await type('School name', 'School');
      await tap('Create school');
      await heading(page, 'Setup').waitFor();
    },
  };
};
