import { weekOf } from '@school-timetable/timetable';
import { buildLesson, buildSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

import { button, enterSchool, expect, field, goPro, heading, openSection, seedSchool, shown, test } from '../harness';
import { addShareSheet, downloadPdf, pagesOf } from '../harness/pdf';

const THREE_CLASSES = madeUpTimetable({ classes: 3, seed: 1 });
const FAILED = 'Could not create PDF';

const classesWithOneLesson = (count) => {
  const rows = Array.from({ length: count }, (_, i) => [`Class ${i + 1}`, 'Maths', `Teacher ${i + 1}`, 1]);
  const data = buildSchool({ week: { days: [0], periodsPerDay: 1 }, rows });
  return { data, lessons: data.requirements.map(({ id }) => buildLesson(data, id, 0, 1)) };
};

const openExport = async (page, account, { data, lessons }, { isPro = true } = {}) => {
  if (isPro) await goPro(account);
  const school = await seedSchool(account, data);
  await school.addVersion(lessons);
  await enterSchool(page, account, school);
  await openSection(page, 'Export');
};

/** The share of a page's pixels, within a box given in fractions of it, that are nearly white and nearly black. */
const tonesOf = (page, { jpeg }, [left, top, right, bottom]) =>
  page.evaluate(
    async ({ bytes, left, top, right, bottom }) => {
      const picture = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const { width, height } = picture;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(picture, 0, 0);
      const { data } = context.getImageData(
        left * width,
        top * height,
        (right - left) * width,
        (bottom - top) * height,
      );
      const greens = data.filter((_, i) => i % 4 === 1);
      const share = (isCounted) => greens.filter(isCounted).length / greens.length;
      return { white: share((green) => green > 245), black: share((green) => green < 60) };
    },
    { bytes: [...jpeg], left, top, right, bottom },
  );

test('acceptance 10: all classes reach the share sheet as a PDF with a page each', async ({ page, account }) => {
  const sheet = await addShareSheet(page);
  await openExport(page, account, THREE_CLASSES);
  await field(page, 'Timetable of').selectOption({ label: 'All classes' });
  await button(page, 'Share').click();

  await expect.poll(() => sheet.received.length, { timeout: 60_000 }).toBe(1);
  expect(sheet.received[0].name).toBe(`${THREE_CLASSES.data.school.name} - All classes - Version 1.pdf`);
  const pages = await pagesOf(sheet.received[0]);
  expect(pages).toHaveLength(3);
  for (const { width, height, dpi } of pages) {
    expect([width, height]).toEqual([841.89, 595.28]);
    expect(dpi).toBeGreaterThanOrEqual(200);
  }
  expect(new Set(pages.map(({ jpeg }) => jpeg.toString('base64'))).size).toBe(3);
});

test('a first PDF can be made after the network has gone', async ({ page, context, account }) => {
  await openExport(page, account, THREE_CLASSES);
  await context.setOffline(true);
  await field(page, 'Timetable of').selectOption({ label: 'All classes' });
  expect(await pagesOf(await downloadPdf(page))).toHaveLength(3);
});

test('one class, one teacher and all teachers can be saved', async ({ page, account }) => {
  const { classes, teachers } = THREE_CLASSES.data;
  await openExport(page, account, THREE_CLASSES);
  const save = async (scope) => {
    await field(page, 'Timetable of').selectOption({ label: scope });
    const pdf = await downloadPdf(page);
    expect(pdf.name).toContain(` - ${scope} - `);
    return pagesOf(pdf);
  };

  const all = await save('All classes');
  const [second, ...more] = await save(classes[1].name);
  expect(more).toEqual([]);
  expect(all.filter(({ jpeg }) => jpeg.equals(second.jpeg))).toHaveLength(1);

  await page.getByRole('tab', { name: 'Teachers' }).click();
  expect(await save(teachers[0].name)).toHaveLength(1);
  expect(await save('All teachers')).toHaveLength(teachers.length);
});

test('chosen teachers get a file each in one go, and rooms, wall sheets and a spreadsheet can be saved', async ({
  page,
  account,
}) => {
  const { teachers, rooms, school } = THREE_CLASSES.data;
  const sheet = await addShareSheet(page);
  const format = (name) => page.getByRole('radio', { name }).click();
  const preview = page.getByLabel(/^Preview of the page/);
  await openExport(page, account, THREE_CLASSES);
  await page.getByRole('tab', { name: 'Teachers' }).click();
  await format('Wall sheet');
  await field(page, 'Valid from (optional)').fill('4 January');
  await expect(preview).toContainText('Valid from 4 January');
  for (const { name } of teachers) await expect(preview).toContainText(name);
  expect(await pagesOf(await downloadPdf(page))).toHaveLength(1);

  await format('A file each');
  await button(page, 'Choose several').click();
  const chosen = teachers.slice(0, 2).map(({ name }) => name);
  for (const name of chosen) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
  await button(page, 'Share').click();
  await expect(shown(page, 'Exported 2 files')).toBeVisible();
  expect(sheet.opened).toBe(1);
  expect(sheet.received.map(({ name }) => name).sort()).toEqual(
    chosen.map((name) => `${school.name} - ${name} - Version 1.pdf`).sort(),
  );
  expect((await downloadPdf(page)).name).toBe(`${school.name} - 2 teachers - Version 1.zip`);

  await format('A page each');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  expect(await pagesOf(await downloadPdf(page))).toHaveLength(rooms.length);

  await format('Spreadsheet');
  const { name, bytes } = await downloadPdf(page);
  expect(name).toBe(`${school.name} - Version 1.xlsx`);
  expect(bytes.includes('xl/worksheets/sheet4.xml')).toBe(true);
});

test('a locked version prints as it was, and one that is stale or incomplete asks first', async ({ page, account }) => {
  await goPro(account);
  const { data, lessons } = classesWithOneLesson(2);
  const school = await seedSchool(account, data);
  const [classes, teachers, subjects, requirements] = await Promise.all(
    ['class', 'teacher', 'subject', 'requirement'].map(school.stored),
  );
  const then = { ...data.school, startTime: '07:30' };
  const snapshot = {
    school: then,
    classes,
    teachers,
    rooms: [],
    subjects: [{ ...subjects[0], name: 'Sums' }],
    requirements,
  };
  await school.addVersion(lessons.slice(0, 1), {
    status: 'locked',
    statusBeforeLock: 'generated',
    week: weekOf(then),
    snapshot,
  });
  await enterSchool(page, account, school);
  await openSection(page, 'Export');
  await field(page, 'Timetable of').selectOption({ label: 'Class 1' });
  for (const words of ['Sums', '07:30']) await expect(page.getByLabel(/^Preview of the page/)).toContainText(words);

  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText(/made for another week.*lacks 1 hour/s);
  expect(await pagesOf(await downloadPdf(page, 'Export anyway'))).toHaveLength(1);
});

test.describe('on a dense screen in dark mode', () => {
  test.use({ colorScheme: 'dark', deviceScaleFactor: 2.625 });

  test('a page is as sharp, and dark words on white to its edges', async ({ page, account }) => {
    await openExport(page, account, classesWithOneLesson(1));
    const [paper] = await pagesOf(await downloadPdf(page));
    expect(Math.round(paper.dpi)).toBe(205);
    expect((await tonesOf(page, paper, [0, 0.98, 1, 1])).white).toBe(1);
    expect((await tonesOf(page, paper, [0.98, 0, 1, 1])).white).toBe(1);
    const head = await tonesOf(page, paper, [0, 0, 1, 0.11]);
    expect(head.white).toBeGreaterThan(0.9);
    expect(head.black).toBeGreaterThan(0.002);
  });
});

test('a free user gets the preview, and the paywall for Save and Share', async ({ page, account }) => {
  await openExport(page, account, classesWithOneLesson(2), { isPro: false });
  const preview = page.getByLabel(/^Preview of the page/);
  for (const words of ['School', 'Class 1', 'Version 1', 'Mon', '08:00–08:45', 'Maths', 'Teacher 1']) {
    await expect(preview).toContainText(words);
  }
  await button(page, 'Next page').click();
  await expect(preview).toContainText('Teacher 2');

  for (const label of ['Save', 'Share']) {
    await button(page, label).click();
    await expect(heading(page, 'Saving and sharing timetables comes with Pro')).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('the longest names, in any script, stay whole in the fullest week', async ({ page, account }) => {
  const names = [
    'Environmental Systems and Societies with Fieldwork and Laboratory Practice Two',
    'الرياضيات والعلوم الطبيعية للمرحلة الثانوية '.repeat(2).slice(0, 80).trim(),
    '中国语言文学与历史文化'.repeat(7),
    'W'.repeat(80),
    'Art',
  ];
  const rows = names.flatMap((name, i) =>
    names.map((_, j) => [names[1].slice(0, 40), name, names[j], 1, names[(i + j) % 5]]),
  );
  const data = buildSchool({ week: { name: names[2], days: [0, 1, 2, 3, 4, 5], periodsPerDay: 12 }, rows });
  const lessons = rows.map((_, i) => buildLesson(data, `q${i}`, i % 6, 1 + Math.floor(i / 6)));
  await openExport(page, account, { data, lessons });

  const preview = page.getByLabel(/^Preview of the page/);
  await expect(preview).toContainText(names[0]);
  const cut = await preview.evaluate((paper) =>
    [...paper.querySelectorAll('[dir]')]
      .filter((words) => {
        const range = new Range();
        range.selectNodeContents(words);
        const text = range.getBoundingClientRect();
        const box = (words.closest('[aria-label*=", period "]') ?? words.parentElement).getBoundingClientRect();
        const beyond = [box.top - text.top, text.bottom - box.bottom, box.left - text.left, text.right - box.right];
        return Math.max(...beyond) > 1;
      })
      .map(({ textContent }) => textContent),
  );
  expect(cut).toEqual([]);
});

test('a failure says so, and Retry makes the PDF', async ({ page, account }) => {
  await openExport(page, account, classesWithOneLesson(2));
  await page.evaluate(() => {
    const { toDataURL } = HTMLCanvasElement.prototype;
    // What a browser gives when it has no memory for the canvas.
    HTMLCanvasElement.prototype.toDataURL = function (type) {
      if (type !== 'image/jpeg') return toDataURL.call(this, type);
      HTMLCanvasElement.prototype.toDataURL = toDataURL;
      return 'data:,';
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, FAILED)).toBeVisible();

  expect(await pagesOf(await downloadPdf(page, 'Retry'))).toHaveLength(2);
  await expect(shown(page, FAILED)).toBeHidden();
});

test('a cancelled share is silent, and a sheet that cannot open leaves a download', async ({ page, account }) => {
  const sheet = await addShareSheet(page);
  await openExport(page, account, classesWithOneLesson(2));
  sheet.answer = 'AbortError';
  await button(page, 'Share').click();
  await expect.poll(() => sheet.opened).toBe(1);
  await expect(button(page, 'Share')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(shown(page, /^Exported/)).toHaveCount(0);

  sheet.answer = 'NotAllowedError';
  expect(await pagesOf(await downloadPdf(page, 'Share'))).toHaveLength(2);
});

test('a version with conflicts asks first', async ({ page, account }) => {
  const data = buildSchool({ rows: ['7A', '7B'].map((name) => [name, 'Maths', 'Teacher 1', 1]) });
  await openExport(page, account, { data, lessons: ['q0', 'q1'].map((id) => buildLesson(data, id, 0, 1)) });
  await button(page, 'Save').click();
  await expect(heading(page, 'This version has 1 conflict')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await button(page, 'Save').click();
  expect(await pagesOf(await downloadPdf(page, 'Export anyway'))).toHaveLength(2);
});

test('past 60 pages the export comes in files, with progress and Cancel', async ({ page, account }) => {
  test.slow();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openExport(page, account, classesWithOneLesson(62));
  await button(page, 'Save').click();
  await expect(shown(page, /^Creating page \d+ of 60/)).toBeVisible();
  await openSection(page, 'Dashboard');
  await expect(heading(page, 'Leaving stops the export')).toBeVisible();
  await button(page, 'Stop and leave').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await openSection(page, 'Export');
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();
  // A run that ends after the scope was switched leaves the new scope at its first file.
  await Promise.all([
    downloadPdf(page),
    page
      .getByRole('progressbar')
      .waitFor()
      .then(() => page.getByRole('tab', { name: 'Teachers' }).click()),
  ]);
  await expect(shown(page, /^Exported.*All classes/)).toBeVisible();
  await expect(field(page, 'File').locator('option:checked')).toHaveText('1 of 2: Teacher 1 to Teacher 60');
  await page.getByRole('tab', { name: 'Classes' }).click();

  const first = await downloadPdf(page);
  await expect(field(page, 'File').locator('option:checked')).toHaveText('2 of 2: Class 61 to Class 62');
  const second = await downloadPdf(page);
  expect([first.name, second.name]).toEqual([1, 2].map((n) => `School - All classes (${n} of 2) - Version 1.pdf`));
  expect([(await pagesOf(first)).length, (await pagesOf(second)).length]).toEqual([60, 2]);
  expect(downloads).toHaveLength(3);
});

test('with no timetable, Export leads to Generate', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, THREE_CLASSES.data));
  await openSection(page, 'Export');
  await expect(heading(page, 'No timetable yet')).toBeVisible();
  await button(page, 'Generate').click();
  await expect(heading(page, 'Generate')).toBeVisible();
});
