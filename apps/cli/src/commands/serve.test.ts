import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { describe, expect, onTestFinished } from 'vitest';

import { test } from '../testing/workspace';

const account = { email: 'principal@example.com', password: 'a password for this test' };

const serve = async (cli) => {
  const child = cli.start('serve', '--local', '--port', '0');
  onTestFinished(() => void child.kill());
  const url = String(await once(child.stdout, 'data')).match(/running at (\S+)/)[1];
  const post = (path) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(account),
    });
  const stop = () => child.kill('SIGINT') && once(child, 'exit');
  return { url, post, stop };
};

describe('serve --local', () => {
  test('serves the app and the API on this computer, and keeps its data over a restart', async ({ cli }) => {
    const first = await serve(cli);
    expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    expect(await (await fetch(first.url)).text()).toContain('The web app');
    expect((await first.post('/auth/register')).status).toBe(200);
    expect(await first.stop()).toEqual([0, null]);
    expect(existsSync(cli.path('.school-timetable/local'))).toBe(true);

    const second = await serve(cli);
    expect((await second.post('/auth/login')).status).toBe(200);
    const port = new URL(second.url).port;
    expect(cli.run('serve', '--local', '--port', port, '--data', 'other')).toMatchObject({
      status: 2,
      stderr: expect.stringMatching(new RegExp(`^Port ${port} is in use.*\\n$`)),
    });
    await second.stop();
  });

  test('refuses a port that cannot be', ({ cli }) => {
    expect(cli.run('serve', '--local', '--port', '70000').stderr).toContain('from 0 to 65535');
  });
});
