import { expect, test } from 'vitest';

import { startTestServer } from '../testing/suite';

test('the page on deleting an account needs no sign-in, names the app, and follows the language', async () => {
  const { url } = await startTestServer();
  const read = async (query, language) =>
    (await fetch(`${url}/delete-account${query}`, { headers: { 'accept-language': language } })).text();
  expect(await read('?language=<b>', 'de')).toMatch(/Delete your School Timetable account.*href="\/"/s);
  expect(await read('', 'fr-CA,fr;q=0.9')).toContain('Supprimer votre compte Emploi du temps');
  expect(await read('?language=en', 'fr')).toContain('<html lang="en">');
});
