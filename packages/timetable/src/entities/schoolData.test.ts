import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { buildSchool } from '../testing/buildSchool';
import { findDanglingReferences, findRepeatedNames } from './integrity';
import { schoolDataSchema } from './schoolData';

const school = () =>
  buildSchool({
    rows: [
      ['7A', 'Maths', 'T1', 2, 'Lab'],
      ['7B', 'Art', 'T2', 2, 'Studio'],
      [null, 'Art', 'T2', 1],
    ],
  });

describe('names', () => {
  it.each([
    ['7A', ' 7a '],
    ['Year 7', 'Year \u00a0 7'],
    ['Year 7', 'Year  7'],
    ['Français', 'FRANC\u0327AIS'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδος'],
    ['７Ａ', '7a'],
  ])('%j and %j are the same', (first, second) => {
    expect(findRepeatedNames([{ name: first }, { name: 'Other' }, { name: second }])).toEqual([
      { position: 2, firstPosition: 0 },
    ]);
  });

  it('differ by an accent, a space inside or a script', () => {
    expect(findRepeatedNames(['7A', '7 A', '7Á', '7А', 'السابع'].map((name) => ({ name })))).toEqual([]);
  });
});

describe.each([
  ['interpreted', schoolDataSchema],
  ['compiled', z.compile(schoolDataSchema, { strict: true })],
])('a whole school, %s', (_, schema) => {
  const faultsAfter = (change) => {
    const data = school();
    change(data);
    return schema.safeParse(data).error?.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  };

  it('passes unchanged', () => {
    expect(schema.parse(school())).toEqual(school());
  });

  it.each(['classes', 'teachers', 'subjects', 'rooms'])('needs unique names among its %s', (list) => {
    expect(faultsAfter((data) => (data[list][1].name = ` ${data[list][0].name.toLowerCase()}`))).toEqual([
      `${list}.1.name repeats the name of ${list}[0]`,
    ]);
  });

  it.each(['classes', 'teachers', 'subjects', 'rooms', 'requirements'])('needs unique ids among its %s', (list) => {
    const last = school()[list].length;
    expect(faultsAfter((data) => data[list].push({ ...data[list][0], name: 'Another' }))).toEqual([
      `${list}.${last}.id repeats the id of ${list}[0]`,
    ]);
  });

  it('lets records of different types share a name', () => {
    expect(faultsAfter((data) => (data.rooms[0].name = '7A'))).toBeUndefined();
  });

  it.each(['class', 'subject', 'teacher', 'room'])('names a requirement whose %s is missing', (type) => {
    expect(faultsAfter((data) => (data.requirements[1][`${type}Id`] = 'gone'))).toEqual([
      `requirements.1.${type}Id no ${type} has the id "gone"`,
    ]);
  });

  it('keeps unavailable cells that lie outside the week', () => {
    const data = school();
    data.teachers[0].unavailable = [{ day: 5, period: 12 }];
    expect(schema.parse(data).teachers[0].unavailable).toEqual([{ day: 5, period: 12 }]);
  });
});

it('lists every dangling reference', () => {
  expect(findDanglingReferences({ ...school(), rooms: [], teachers: school().teachers.slice(0, 1) })).toEqual([
    { position: 0, field: 'roomId', type: 'room', id: 'Lab' },
    { position: 1, field: 'teacherId', type: 'teacher', id: 'T2' },
    { position: 1, field: 'roomId', type: 'room', id: 'Studio' },
    { position: 2, field: 'teacherId', type: 'teacher', id: 'T2' },
  ]);
});
