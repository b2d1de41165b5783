import { expect, test, vi } from 'vitest';

import { batched } from './batched';

test('callers of one turn share a query, and each gets only its own rows', async () => {
  const query = vi.fn(async (keys) => keys.filter((key) => key !== 'absent').map((key) => ({ key })));
  const find = batched('key', query);
  expect(await Promise.all(['a', 'b', 'a', 'absent'].map(find))).toEqual([
    [{ key: 'a' }],
    [{ key: 'b' }],
    [{ key: 'a' }],
    [],
  ]);
  query.mockRejectedValueOnce(new Error('lost'));
  await expect(find('a')).rejects.toThrow('lost');
  expect(await find('a')).toEqual([{ key: 'a' }]);
  expect(query.mock.calls).toEqual([[['a', 'b', 'absent']], [['a']], [['a']]]);
});
