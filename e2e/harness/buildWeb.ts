import { spawnSync } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { REPO_ROOT, WEB_FOLDER } from './folders';

const ATTEMPTS = 30;

/** Vite builds a project once at a time, so runs that overlap wait for their turn. */
export default async function buildWeb(): Promise<void> {
  if (process.env.E2E_WEB) return;
  const command = ['run', '--silent', 'build:web', '-w', 'apps/mobile', '--', '--outDir', WEB_FOLDER];
  for (let attempt = 1; ; attempt++) {
    const { status, stderr, error } = spawnSync('npm', command, { cwd: REPO_ROOT, encoding: 'utf8' });
    if (error) throw error;
    if (status === 0) return;
    const isBusy = stderr.includes('another Vite build process');
    if (!isBusy || attempt === ATTEMPTS) throw new Error(`The web build failed:\n${stderr}`);
    await delay(2000);
  }
}
