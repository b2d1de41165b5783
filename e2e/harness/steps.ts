import type { Locator, Page } from '@playwright/test';

import { LAPTOP } from './browser';

/** The button that a user can see, by its whole name or a pattern. */
export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp): Locator =>
  within.getByText(text).filter({ visible: true });

export const field = (within: Page | Locator, label: string): Locator =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

/** A cell of the week grid. Its `aria-label` goes on to say what it holds. */
export const cell = (page: Page, day: string, period: number): Locator =>
  page.getByLabel(`${day}, period ${period}:`).filter({ visible: true });

export const heading = (page: Page, name: string | RegExp): Locator => page.getByRole('heading', { name, exact: true });

/** Ends on the list of schools. */
export const signIn = async (page: Page, { email, password }: { email: string; password: string }): Promise<void> => {
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await heading(page, 'Schools').waitFor();
};

/** Signs in and opens a school. Ends on its Dashboard. */
export const enterSchool = async (
  page: Page,
  account: { email: string; password: string },
  school: { name: string },
): Promise<void> => {
  await signIn(page, account);
  await page.getByRole('button').filter({ hasText: school.name }).click();
  await heading(page, 'Dashboard').waitFor();
};

/** Goes to an entry of the drawer, such as "Timetable", backing out of any screen that has no menu. */
export const openSection = async (page: Page, name: string): Promise<void> => {
  const wayOut = button(page, /^(Menu|Back)$/);
  const isMenuOpen = page.viewportSize()!.width >= LAPTOP.viewport.width;
  if (!isMenuOpen) {
    while ((await wayOut.getAttribute('aria-label')) === 'Back') await wayOut.click();
    await wayOut.click();
  }
  await page.getByRole('menuitem', { name, exact: true }).click();
};
