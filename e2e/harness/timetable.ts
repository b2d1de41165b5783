import type { Page } from '@playwright/test';

import { button, cell } from './steps';

export const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

/** What each cell of the grid on screen says that it holds, by day, then by period − 1. */
export const gridLabels = async (page: Page): Promise<Record<string, string[]>> => {
  await cell(page, 'Monday', 1).waitFor();
  const cells = page.getByLabel(/^\w+, period \d+: /).filter({ visible: true });
  const grid: Record<string, string[]> = {};
  for (const label of await cells.evaluateAll((all) => all.map((each) => each.getAttribute('aria-label')!))) {
    const [, day, content] = /^(\w+), period \d+: (.*)$/.exec(label)!;
    (grid[day!] ??= []).push(content!);
  }
  return grid;
};

export const chooseView = async (page: Page, tab: 'Class' | 'Teacher' | 'Room', name: string): Promise<void> => {
  await page.getByRole('tab', { name: tab, exact: true }).click();
  await button(page, new RegExp(`^${tab}: `)).click();
  await button(page.getByRole('dialog'), new RegExp(`^${name}\\b`)).click();
  await button(page, new RegExp(`^${tab}: ${name}\\b`)).waitFor();
};
