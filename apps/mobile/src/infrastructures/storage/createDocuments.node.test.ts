import { expect, test } from 'vitest';

import { createDocuments } from './createDocuments';

const open = (values) =>
  createDocuments(
    {
      getAllKeys: async () => Object.keys(values),
      getMany: async () => values,
      setMany: async (more) => void Object.assign(values, more),
      removeMany: async () => Promise.reject(new Error('killed before tidying up')),
    },
    () => 'revision',
  );
const readBack = async (values) => (await open(values).read('big', () => true)).found.get('big');

test.each(['', 'x'])('a large document is split between whole characters, and can shrink again', async (shift) => {
  const values = {};
  const documents = open(values);
  const text = shift + '😀学'.repeat(700_000);
  await documents.write(new Map([['big', text]]));
  for (const value of Object.values(values)) {
    expect(Buffer.byteLength(value)).toBeLessThan(800_000);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await readBack(values)) === text).toBe(true);

  await documents.write(new Map([['big', 'small']]));
  expect(await readBack(values)).toBe('small');
  await documents.write(new Map([['big', undefined]]));
  expect(await readBack(values)).toBeUndefined();
});
