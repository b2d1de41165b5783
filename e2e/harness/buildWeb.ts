import { execFileSync } from 'node:child_process';

import { REPO_ROOT, WEB_FOLDER } from './folders';

export default function buildWeb(): void {
  if (process.env.E2E_WEB) return;
  const options = ['--outDir', WEB_FOLDER, '--logLevel', 'error'];
  execFileSync('npm', ['run', '--silent', 'build:web', '-w', 'apps/mobile', '--', ...options], {
    cwd: REPO_ROOT,
    stdio: 'inherit',
  });
}
