import { afterEach, expect, test, vi } from 'vitest';

import { createHttpBackend } from './createHttpBackend';
import { problemFrom } from './testing/samples';

afterEach(() => void vi.useRealTimers());

test.each([
  ["a Wi-Fi network's sign-in page", 200, '<html>', { kind: 'offline' }],
  ["a proxy's 401", 401, 'Unauthorized', { kind: 'offline' }],
  ["a proxy's 502", 502, '<html>', { kind: 'serverFailed' }],
  ["a proxy's size limit", 413, '<html>', { kind: 'refused', code: 'tooLarge' }],
  [
    'a refusal',
    403,
    '{"code":"freeLimit","message":"No.","limit":6}',
    { kind: 'refused', code: 'freeLimit', limit: 6 },
  ],
  ["a later server's refusal", 422, '{"code":"new","message":"No."}', { kind: 'refused', code: 'invalid' }],
])('%s', async (_, status, body, problem) => {
  const backend = createHttpBackend('', async () => new Response(body, { status }));
  expect(await problemFrom(backend('listSchools', {}))).toMatchObject(problem);
});

test('a request that gets no answer times out', async () => {
  vi.useFakeTimers();
  const hang = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const problem = problemFrom(createHttpBackend('', hang)('listSchools', {}));
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await problem).toEqual({ kind: 'offline' });
});
