// Runs one task in every workspace, two at a time, with turbo's telemetry off on any shell.
import { run } from './run.js';

run(`turbo run ${process.argv.slice(2).join(' ')} --concurrency=2 --continue`, { TURBO_TELEMETRY_DISABLED: '1' });
