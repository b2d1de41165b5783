import path from 'node:path';

export const REPO_ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs that overlap each set their own `E2E_DIR`. */
const runFolder = path.resolve(process.env.E2E_DIR ?? path.join(REPO_ROOT, 'e2e/test-results'));

/** `E2E_WEB` names a finished web build to test, in place of a new one. */
export const WEB_FOLDER = path.resolve(process.env.E2E_WEB ?? path.join(runFolder, 'web'));
export const OUTPUT_FOLDER = path.join(runFolder, 'output');
