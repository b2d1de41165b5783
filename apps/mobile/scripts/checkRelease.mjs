// Fails a build for the stores that their review would refuse, or that could reach no server.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const app = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, '..'));

const ADDRESSES = [
  ['legal.json', 'privacyUrl', 'your privacy policy'],
  ['legal.json', 'termsUrl', 'your terms of use'],
  ['server.json', 'url', 'your server'],
];

for (const [file, key, what] of ADDRESSES) {
  const address = JSON.parse(readFileSync(path.join(app, file), 'utf8'))[key];
  if (URL.canParse(address) && new URL(address).protocol === 'https:') continue;
  // Xcode shows the lines that start with "error:".
  console.error(`error: Set "${key}" in apps/mobile/${file} to the https address of ${what}.`);
  process.exitCode = 1;
}
