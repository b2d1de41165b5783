import { button, expect, field, goPro, openSection, shown, signIn, test } from '../harness';

test('a support message survives an ended session, cannot be discarded on its way, and is honest about priority', async ({
  page,
  account,
}) => {
  await goPro(account);
  await signIn(page, account);
  await openSection(page, 'Settings');
  await button(page, 'Priority support').click();
  await field(page, 'Subject').fill('Rooms');
  await field(page, 'Message').fill('A long message');
  const ended = { status: 401, json: { code: 'unauthenticated', message: 'The session has ended.' } };
  await page.route('**/support-tickets', (route) => route.fulfill(ended), { times: 1 });
  await button(page, 'Send').click();

  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await openSection(page, 'Settings');
  await button(page, /not sent yet/).click();
  await expect(field(page, 'Message')).toHaveValue('A long message');

  let reply;
  const mayReply = new Promise((resolve) => (reply = resolve));
  await page.route('**/support-tickets', async (route) => {
    const ticket = await (await route.fetch()).json();
    await mayReply;
    await route.fulfill({ json: { ...ticket, priority: false } });
  });
  await button(page, 'Send').click();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  reply();
  await expect(shown(page, 'sent, but without priority')).toBeVisible();
  await expect(shown(page, 'not sent yet')).toHaveCount(0);
});
