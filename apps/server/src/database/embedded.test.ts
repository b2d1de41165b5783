import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { MIGRATIONS_DIR } from '../migrationsDir';
import { createTestClient, pullSchool, sample, signUpOwner, startServerProcess } from '../testing';
import { scratchFolder, startTestServer } from '../testing/suite';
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

test('a nearly full disk refuses writes until there is room, and a start that fails names the cause', async () => {
  const dataDir = scratchFolder();
  const logged = [];
  const { db, makeRoom, close } = await openEmbedded(dataDir, MIGRATIONS_DIR, (line) => logged.push(line));
  const server = await startTestServer({ db, makeRoom });
  const owner = await signUpOwner(server);

  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 15, bsize: 2 ** 20 });
  onTestFinished(() => statfs.mockRestore());
  for (const type of ['room', 'class']) {
    await expect(owner.add(type)).rejects.toMatchObject({ status: 507, code: 'storageFull' });
  }
  expect((await owner.pull()).changes).toHaveLength(1);
  expect(logged).toEqual([expect.stringContaining('15 MB are free')]);
  statfs.mockRestore();
  await owner.add('room');

  await close();
  fs.rmdirSync(path.join(dataDir, 'database', 'pg_notify'));
  await expect(openEmbedded(dataDir, MIGRATIONS_DIR, console.error)).rejects.toThrow(/pg_notify.*its empty folders/);
});

test('the server ends, saying why, when the database cannot write its log', () => {
  const source = (file) => JSON.stringify(new URL(file, import.meta.url).href);
  const program = `
    import fs from 'node:fs';
    import { openEmbedded } from ${source('./embedded.ts')};
    const { db } = await openEmbedded(...${JSON.stringify([scratchFolder(), MIGRATIONS_DIR])}, console.log);
    fs.writeSync = () => { throw Object.assign(new Error(), { code: 'ENOSPC' }); };
    await db.execute('drop table attempts');`;
  const flags = ['--import', 'tsx', '--input-type=module', '--eval', program];
  const { status, stdout } = spawnSync(process.execPath, flags, {
    encoding: 'utf8',
    timeout: 100_000,
    killSignal: 'SIGKILL',
  });
  expect([status, stdout]).toEqual([1, expect.stringMatching(/has stopped.*No space left on device/)]);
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
