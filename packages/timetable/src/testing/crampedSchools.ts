import fc from 'fast-check';

import type { SchoolData } from '../entities/records';
import { usableCells, weekOf } from '../entities/week';
import { createRandom } from '../random';
import { changeSchool } from './arbitraries';
import { buildSchool } from './buildSchool';

const cramp = (seed: number): SchoolData => {
  const random = createRandom(seed);
  const [days, periodsPerDay] = (
    [
      [1, 4],
      [2, 2],
      [2, 3],
      [3, 2],
    ] as const
  )[random(4)]!;
  const week = { ...weekOf(buildSchool({ rows: [] }).school), days: [0, 1, 2].slice(0, days), periodsPerDay };
  const cells = usableCells(week);
  const teacherCount = 2 + random(4);
  const teacher = (): string => `Teacher ${1 + random(teacherCount)}`;
  const labOdds = [1, 3, 1000, 1000][random(4)]!;
  const commonHours = [0, 0, 1, 2][random(4)]!;

  const rows: Parameters<typeof buildSchool>[0]['rows'] =
    commonHours > 0 ? [[null, 'Assembly', teacher(), commonHours]] : [];
  for (const schoolClass of ['7A', '7B', '7C'].slice(random(2))) {
    for (let left = cells.length - commonHours - random(4); left > 0;) {
      const hours = 1 + random(Math.min(left, 3));
      const room = random(12) === 0 ? ['Lab 1', 'Hall'][random(2)] : undefined;
      rows.push([schoolClass, random(labOdds) === 0 ? 'Science' : 'Maths', teacher(), hours, room]);
      left -= hours;
    }
  }
  const data = buildSchool({
    week,
    rows,
    classes: { '7C': {} },
    subjects: { Science: { requiresRoomType: 'lab' } },
    rooms: Object.fromEntries(['Lab 1', 'Lab 2'].slice(0, (1 + random(8)) >> 2).map((id) => [id, { roomType: 'lab' }])),
  });

  const teachers = data.teachers.map((record) => {
    const hours = rows.reduce((sum, row) => sum + (row[2] === record.id ? row[3] : 0), 0);
    const away = cells.filter(() => random(5) < 2);
    while (away.length > Math.max(0, cells.length - hours)) away.splice(random(away.length), 1);
    return { ...record, unavailable: away };
  });
  return { ...data, teachers };
};

const withTheWholeModel = (seed: number): SchoolData => {
  const random = createRandom(~seed);
  let data = cramp(seed);
  for (let changes = 1 + random(5); changes > 0; changes--) data = changeSchool(data, random, false);
  return data;
};

/** Tiny schools with little to spare. Most pass the pre-check, and about half of those are impossible all the same. */
export const crampedSchools = ({ plain = false } = {}): fc.Arbitrary<SchoolData> =>
  fc.noBias(fc.nat()).map(plain ? cramp : withTheWholeModel);
