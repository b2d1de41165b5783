import type { Locator, Page } from '@playwright/test';
import type { Lesson, SchoolData } from '@school-timetable/timetable';

import type { Account } from './account';
import { LAPTOP } from './browser';
import { type SeededSchool, seedSchool } from './seed';
import { button, cell, enterSchool } from './steps';

export const SIZES = [
  ['on a phone', {}],
  ['on a laptop', LAPTOP],
] as const;

type Timetable = { data: SchoolData; lessons: Lesson[]; fields?: Parameters<SeededSchool['addVersion']>[1] };

/** Signs in to a school with one version, and ends on its timetable. */
export const enterTimetable = async (page: Page, account: Account, timetable: Timetable): Promise<SeededSchool> => {
  const school = await seedSchool(account, timetable.data);
  await school.addVersion(timetable.lessons, timetable.fields);
  await enterSchool(page, account, school);
  await button(page, 'View timetable').click();
  return school;
};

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

const middleOf = async (target: Locator): Promise<{ x: number; y: number }> => {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
};

/** A lesson or an empty slot in the grid of the whole school. */
export const schoolCell = (page: Page, row: string, day: string, period: number): Locator =>
  page.getByLabel(`${row}, ${day}, period ${period}:`);

/** Drags with a finger where the page has touch, and otherwise with the mouse. It gives the function that drops. */
export const dragOver = async (page: Page, from: Locator, to: Locator): Promise<() => Promise<void>> => {
  const [start, end] = [await middleOf(from), await middleOf(to)];
  if (!(await page.evaluate(() => navigator.maxTouchPoints > 0))) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 5 });
    return () => page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await button(page, 'Cancel').waitFor();
  for (const share of [0.25, 0.5, 0.75, 1]) {
    const point = { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return async () => void (await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }));
};
