// On Debian, installs what the browser tests need, and any packages named as arguments. It never asks for a password:
// without the right to install, it says what is missing and lets the tests look for their tools themselves.
import { spawnSync } from 'node:child_process';

import { run } from './run.js';

const BROWSER_TEST_PACKAGES = [
  'chromium-headless-shell',
  'poppler-utils',
  'fonts-liberation',
  'fonts-noto-core',
  'fonts-noto-cjk',
];

const isMissing = (name) => {
  const query = spawnSync('dpkg-query', ['--show', '--showformat=${db:Status-Status}', name], { encoding: 'utf8' });
  return !query.error && query.stdout !== 'installed';
};

const missing = [...BROWSER_TEST_PACKAGES, ...process.argv.slice(2)].filter(isMissing).join(' ');
const isRoot = process.getuid?.() === 0;

if (missing && (isRoot || process.env.CI)) {
  const apt = `${isRoot ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  run(`${apt} update; ${apt} install --no-install-recommends ${missing}`);
} else if (missing) {
  console.log(`Some browser tests may need: sudo apt-get install ${missing}`);
}
