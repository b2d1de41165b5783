import { madeUpSchool } from '@school-timetable/timetable/testing';

import { button, enterSchool, expect, field, goPro, seedSchool, test } from '../harness';

/** Gives the classes' names in the list's order. */
const openLongList = async (page, account, nameEnding = '') => {
  await goPro(account);
  const { school, classes: made } = madeUpSchool({ classes: 120, seed: 1 });
  const classes = made.map((each) => ({ ...each, name: each.name + nameEnding }));
  const data = { school, classes, teachers: [], subjects: [], rooms: [], requirements: [] };
  await enterSchool(page, account, await seedSchool(account, data));
  await button(page, 'Classes: 120').click();
  return classes.map(({ name }) => name).sort(new Intl.Collator('en', { numeric: true }).compare);
};

test('a long list scrolls by the keyboard past its first page, and no frame of a jump is blank', async ({
  page,
  account,
}) => {
  const listed = await openLongList(page, account);
  const first = button(page, `Edit ${listed[0]}`);
  await first.press('PageDown');
  await expect(first).toHaveCount(0);
  const list = page.locator(':focus').filter({ has: button(page, /^Edit /) });
  const textInMiddle = await list.evaluate(async (scroller) => {
    scroller.scrollTop = 4000;
    await new Promise(requestAnimationFrame);
    return document.elementFromPoint(100, 400).textContent;
  });
  expect(textInMiddle).not.toBe('');
  const scroller = await list.elementHandle();
  await page.keyboard.press('Tab');
  await expect(page.locator('button:focus')).toBeInViewport();
  expect(await scroller.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(3900);
  await page.keyboard.press('Home');
  await expect(first).toBeInViewport();
});

test('End reaches the last row of a list whose rows wrap', async ({ page, account }) => {
  const listed = await openLongList(page, account, ' MODERN WORLD AND WOODWORK WORKSHOP');
  await button(page, `Edit ${listed[0]}`).press('End');
  await expect(button(page, `Edit ${listed.at(-1)}`)).toBeInViewport({ ratio: 1 });
});

test('a long list draws only the rows near the screen, and a fast wheel reaches its end', async ({ page, account }) => {
  const listed = await openLongList(page, account);
  await button(page, /^Edit /)
    .first()
    .hover();
  for (let turn = 0; turn < 6; turn++) await page.mouse.wheel(0, 3000);

  const last = listed.at(-1);
  await expect(button(page, `Edit ${last}`)).toBeInViewport();
  expect(await button(page, /^Edit /).count()).toBeLessThan(60);

  await button(page, `Edit ${last}`).click();
  await field(page, 'Name').fill('1 Early');
  await button(page, 'Save').click();
  await button(page, 'Edit 1 Early').click();
  await field(page, 'Name').fill('Z Late');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Z Late')).toBeInViewport();

  await field(page, 'Search').fill(listed[0]);
  await expect(button(page, `Edit ${listed[0]}`)).toBeInViewport();
});
