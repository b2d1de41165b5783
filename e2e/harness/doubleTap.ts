import type { Locator } from '@playwright/test';

/** Two touches on one spot, 150 ms apart by their stamps. However slow the machine, `outcome` shows before the second. */
export const doubleTap = async (control: Locator, outcome: Locator): Promise<void> => {
  const page = control.page();
  // Or the first tap would pair up with one that came just before.
  await page.waitForTimeout(600);
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  const tapAt = async (timestamp: number): Promise<void> => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.05 });
  };
  const start = Date.now() / 1000;
  await tapAt(start);
  await outcome.hover();
  await tapAt(start + 0.15);
  // The second tap's click comes a frame after its touch.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
};
