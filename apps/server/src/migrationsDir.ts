import { fileURLToPath } from 'node:url';

/** Where the migrations are in a checkout. A bundle keeps a copy and says where. */
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
