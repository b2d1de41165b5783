import { expect, test } from 'vitest';

import {
  changeSchema,
  emailSchema,
  isProAt,
  limitOf,
  linkTokenOf,
  requestFor,
  stampAfter,
  SYNCED_TYPES,
  uuidSchema,
} from '.';

test('a request puts its fields in the path, then in the query or the body', () => {
  expect(requestFor('listSchools', {})).toEqual({ method: 'GET', path: '/schools' });
  expect(requestFor('listChanges', { id: 'a/b', since: '' }).path).toBe('/schools/a%2Fb/changes?since=');
  expect(requestFor('deleteRecord', { type: 'room', id: 'r', updatedAt: '8+1', unlockedAt: null })).toEqual({
    method: 'DELETE',
    path: '/records/room/r?updatedAt=8%2B1',
  });
  expect(requestFor('putRecord', { type: 'room', id: 'r', name: 'Lab' })).toEqual({
    method: 'PUT',
    path: '/records/room/r',
    body: '{"name":"Lab"}',
  });
});

test('an edit is stamped now, or after what it replaces when the clock is behind', () => {
  const replaced = '2030-01-01T00:00:00.000Z';
  expect(stampAfter(null, 0)).toBe('1970-01-01T00:00:00.000Z');
  expect(stampAfter(replaced, 0)).toBe('2030-01-01T00:00:00.001Z');
  expect(stampAfter(replaced, Date.parse(replaced) + 5)).toBe('2030-01-01T00:00:00.005Z');
});

test('limits', () => {
  const limits = (isPro) => Object.fromEntries(SYNCED_TYPES.map((type) => [type, limitOf(type, isPro)]));
  expect(limits(false)).toEqual({
    school: 1,
    class: 6,
    teacher: 10,
    subject: 12,
    room: 6,
    requirement: Infinity,
    version: 1,
  });
  expect(Object.entries(limits(true)).filter(([, limit]) => limit !== Infinity)).toEqual([['version', 20]]);
});

test('a remembered entitlement holds until it expires', () => {
  const pro = { isPro: true, plan: 'month', expiresAt: '1970-01-01T00:00:01.000Z', source: 'apple' };
  expect([isProAt(pro, 999), isProAt(pro, 1000), isProAt({ ...pro, isPro: false }, 0)]).toEqual([true, false, false]);
});

test('addresses and ids are read as people and platforms write them', () => {
  expect(emailSchema.parse(' Head.Office+1＠Example.ORG\n')).toBe('head.office+1@example.org');
  for (const text of ['office', 'a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org']) {
    expect(emailSchema.safeParse(text).success).toBe(false);
  }
  expect(uuidSchema.parse('0190B2A4-7C1E-7D3A-9F00-ABCDEF012345')).toBe('0190b2a4-7c1e-7d3a-9f00-abcdef012345');
  expect(linkTokenOf('https://example.org/auth/link?language=fr&token=a-b_c ')).toBe('a-b_c');
  expect(linkTokenOf('schooltimetable://sign-in')).toBeUndefined();
});

test('a change is checked, and keeps the fields of a later release at any depth', () => {
  const [id, updatedAt] = ['0190b2a4-7c1e-7d3a-9f00-abcdef012345', '2030-01-01T00:00:00.000Z'];
  const later = { building: 'B', unavailable: [{ day: 0, period: 1, week: 'A' }] };
  const record = { id, schoolId: id, updatedAt, name: 'Lab', capacity: null, roomType: null, ...later };
  const change = { type: 'room', id, updatedAt, revision: 1, record };
  expect(changeSchema.parse(change)).toEqual(change);
  expect(changeSchema.safeParse({ ...change, record: { ...record, name: 1 } }).success).toBe(false);
});
