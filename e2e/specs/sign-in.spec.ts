import { button, expect, field, heading, newCredentials, openSection, shown, signIn, test } from '../harness';

test('acceptance 1: a new account opens on an empty list of schools, with no sample records', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await page.reload();

  await expect(heading(page, 'Create your first school')).toBeVisible();
  await expect(field(page, 'School name')).toHaveValue('');
  expect((await account.call('listSchools', {})).schools).toEqual([]);
});

test('a new account is made from the same two fields, with faults beside them', async ({ page }) => {
  const { email, password } = newCredentials();
  await page.goto('/');
  await field(page, 'E-mail').fill('not an address');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('not an address');

  await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Create your first school')).toBeVisible();
});

test('a wrong password, a taken address and an unreachable server are each named', async ({ page, account }) => {
  await page.goto('/');
  await field(page, 'E-mail').fill(account.email);
  await page.keyboard.type('\nanother password');
  await expect(field(page, 'Password')).toHaveValue('another password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');

  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
});

const askForLink = async (page, server, email) => {
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, `We sent a link to ${email}`)).toBeVisible();
  return server.linkFor(email);
};

const openLink = async (page, link) => {
  await page.goto(link);
  await page.locator('a[href^="/sign-in"]').click();
};

test('a magic link signs in on the device that asked for it, and on no other', async ({ page, server, newDevice }) => {
  const link = await askForLink(page, server, newCredentials().email);

  const other = await newDevice();
  await openLink(other, link);
  await expect(other.getByRole('alert')).toContainText('on the device that asked for it');

  await openLink(page, link);
  await expect(heading(page, 'Create your first school')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a first link outlives a lost reply, says that the password went, and takes a new one', async ({
  page,
  server,
  account,
}) => {
  const link = await askForLink(page, server, account.email);
  await page.route('**/magic-link/verify', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openLink(page, link);
  await button(page, 'Retry').click();

  await expect(shown(page, 'the old password was removed')).toBeVisible();
  await field(page, 'New password').fill('chosen afresh');
  await button(page, 'Save').click();
  await expect(field(page, 'New password')).toBeHidden();
  expect((await account.call('login', { ...account, password: 'chosen afresh' })).user.id).toBe(account.id);
});

test('a link for another address asks before it changes accounts', async ({ page, server, account }) => {
  const { email } = newCredentials();
  const link = await askForLink(page, server, email);
  await signIn(page, account);
  await openLink(page, link);
  await expect(shown(page, `You are already signed in as ${account.email}`)).toBeVisible();
  await expect(page).toHaveURL('/');
  await button(page, 'Use link').click();
  await expect(button(page, 'Use link')).toBeHidden();
  await openSection(page, 'Settings');
  await expect(shown(page, email).last()).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the app speaks French', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Se connecter').click();
    await expect(shown(page, 'Remplissez ce champ.')).toHaveCount(2);
  });
});
