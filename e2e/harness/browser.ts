import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** It builds no window around each page, which makes the specs a quarter cheaper. */
const HEADLESS_SHELL = 'chromium-headless-shell';

const onPath = (command: string): string[] =>
  (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, command));

const findBrowser = (prefersShell: boolean): string | undefined => {
  const whole = [chromium.executablePath(), ...COMMANDS.flatMap(onPath), MAC_CHROME];
  const shell = onPath(HEADLESS_SHELL);
  return (prefersShell ? [...shell, ...whole] : [...whole, ...shell]).find((file) => existsSync(file));
};

const installBrowser = (): string => {
  execFileSync('npx', ['playwright', 'install', '--no-shell', 'chromium'], { stdio: 'inherit' });
  return chromium.executablePath();
};

/** For the browser in `CHROMIUM_PATH`, else one that is installed, else one that Playwright downloads. */
export const launchOptions = ({ prefersShell = false } = {}): LaunchOptions => ({
  executablePath: process.env.CHROMIUM_PATH ?? findBrowser(prefersShell) ?? installBrowser(),
});

export const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: 'en-GB' };
