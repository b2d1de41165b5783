import fs from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { MIGRATIONS_DIR } from '../migrationsDir';
import { createTestClient, pullSchool, sample, signUpOwner, startServerProcess } from '../testing';
import { scratchFolder } from '../testing/suite';
import { openEmbedded } from './embedded';
import { users } from './schema';

test('it starts over a first start that was cut short, and flushes each commit to the disk', async () => {
  const dataDir = scratchFolder();
  fs.mkdirSync(path.join(dataDir, 'database.new'));
  fs.writeFileSync(path.join(dataDir, 'database.new', 'PG_VERSION'), '');
  const { db, close } = await openEmbedded(dataDir, MIGRATIONS_DIR, console.error);
  onTestFinished(close);

  // Users' folders are of this major version, and a PGlite built on another cannot open them.
  expect(fs.readFileSync(path.join(dataDir, 'database', 'PG_VERSION'), 'utf8')).toBe('19\n');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  await db.insert(users).values({ email: 'one@example.org' });
  const walDir = path.join(dataDir, 'database', 'pg_wal');
  const walFiles = fs.readdirSync(walDir).map((name) => fs.statSync(path.join(walDir, name)).ino);
  expect(walFiles).toContain(fs.fstatSync(fsync.mock.lastCall[0]).ino);
});

test('a second server is kept out, and kill -9 loses no acknowledged write', async () => {
  const options = { local: true, port: 0, dataDir: scratchFolder(), environment: {} };
  const start = async () => {
    const { url, kill } = await startServerProcess(options);
    onTestFinished(kill);
    return { client: createTestClient(url), kill };
  };
  let server = await start();
  const { token, school } = await signUpOwner(server.client);
  await expect(openEmbedded(options.dataDir, MIGRATIONS_DIR, console.error)).rejects.toThrow(/Another server is using/);

  const acknowledged = [];
  for (const killAt of [100, 200]) {
    const { client, kill } = server;
    const writeUntilKilled = async () => {
      for (;;) {
        const record = sample('requirement', { schoolId: school.id });
        acknowledged.push(await client.call('putRecord', { type: 'requirement', ...record }, token));
        if (acknowledged.length === killAt) await kill();
      }
    };
    await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);

    server = await start();
    const { changes } = await pullSchool(server.client, token, school.id);
    expect(changes.map(({ record }) => record)).toEqual(expect.arrayContaining(acknowledged));
  }
});
