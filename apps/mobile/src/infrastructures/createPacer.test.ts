import { AppState } from 'react-native';

import { createPacer } from './createPacer';

test('time in the background does not count, and work waits for the app to return', async () => {
  let now = 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const pacer = createPacer();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  const start = pacer.foregroundClock();

  now += 300;
  onChange('inactive');
  await pacer.inForeground();
  now += 200;
  onChange('background');
  const resumed = jest.fn();
  const waiting = pacer.inForeground().then(resumed);
  now += 60_000;
  await Promise.resolve();
  expect(resumed).not.toHaveBeenCalled();
  expect(pacer.foregroundClock() - start).toBe(500);

  onChange('active');
  await waiting;
  now += 100;
  expect(pacer.foregroundClock() - start).toBe(600);
});
