import { createLinkMail } from './accounts/linkMail';
import type { SendLink } from './accounts/magicLinks';
import type { ScryptCost } from './accounts/secrets';
import { createAppStore } from './billing/appStore';
import { createGooglePlay } from './billing/googlePlay';
import { createServer } from './createServer';
import { openEmbedded } from './database/embedded';
import { openPostgres } from './database/postgres';
import type { Log } from './log';
import { MIGRATIONS_DIR } from './migrationsDir';
import { type Environment, readSettings } from './settings';

export type ServeOptions = {
  /** For trying the product: loopback only, magic links in the log, and test receipts. */
  local: boolean;
  /** 0 takes any free port. */
  port: number;
  /** Holds the embedded database, unless the environment has a `DATABASE_URL`. */
  dataDir: string;
  /** The web build of the app. */
  webRoot?: string;
  migrationsDir?: string;
  environment?: Environment;
  log?: Log;
  /** For tests, which register an account each. */
  passwordCost?: ScryptCost;
};

export type RunningServer = { url: string; close: () => Promise<void> };

export const serve = async (options: ServeOptions): Promise<RunningServer> => {
  const { local, port, dataDir, webRoot, migrationsDir = MIGRATIONS_DIR, log = console.log } = options;
  const settings = readSettings(options.environment ?? process.env);
  const { databaseUrl, mail, apple, google, operatorToken, trustedProxies } = settings;

  // At the origin that asked, because a browser keeps the device's key for that origin alone.
  const printLink: SendLink = async ({ email, path, askedAt }) => log(`Sign-in link for ${email}: ${askedAt}${path}`);
  const sendLink = local ? printLink : mail && createLinkMail(mail, log);
  const stores = {
    apple: apple && createAppStore(apple, Date.now),
    google: google && createGooglePlay(google, Date.now),
  };

  const database = await (databaseUrl
    ? openPostgres(databaseUrl, migrationsDir, log)
    : openEmbedded(dataDir, migrationsDir, log));
  try {
    const { db, makeRoom } = database;
    const app = createServer({
      db,
      makeRoom,
      log,
      testReceipts: local,
      stores,
      sendLink,
      webRoot,
      operatorToken,
      trustedProxies,
      passwordCost: options.passwordCost,
    });
    const url = await app.listen({ host: local ? '127.0.0.1' : settings.host, port });
    const close = async (): Promise<void> => {
      await app.close();
      await database.close();
    };
    return { url, close };
  } catch (error) {
    await database.close();
    const isPortTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isPortTaken ? new Error(`Port ${port} is in use. Stop what is using it, or choose another port.`) : error;
  }
};
