import { fileURLToPath } from 'node:url';

import { beforeAll, describe, expect, it } from 'vitest';

import { judge } from './testing/checker';
import { hasHermes, runOnHermes, runOnNode } from './testing/hermes';

// The clock stands still, so that only steps count on either engine.
const SCRIPT = `
  import { createReport, fillList, finish, inspect, schoolDataSchema } from './index';
  import { generate, repairUntimed } from './testing/running';
  import { madeUpSchool } from './testing/madeUpSchool';

  const run = (school) => {
    const data = schoolDataSchema.parse(school);
    const { lessons, bottlenecks } = generate(data, { seed: 5, clock: () => 0 });
    return { data, lessons, report: createReport(data, lessons, bottlenecks) };
  };

  const possible = run(madeUpSchool({ classes: 6, seed: 3, wholeModel: true }));
  const small = madeUpSchool({ classes: 3, seed: 3 });
  const impossible = run({ ...small, rooms: small.rooms.filter((room) => room.roomType !== 'Gym') });

  const { data, lessons } = possible;
  const maths = data.requirements.find(({ subjectId }) => subjectId === 'maths');
  const index = lessons.findIndex(({ requirementId }) => requirementId === maths.id);
  const { classId, teacherId, day, period } = lessons[index];
  const fill = fillList(data, lessons.filter((_, i) => i !== index), { type: 'class', id: classId }, { day, period });

  const away = (teacher) => ({ ...teacher, unavailable: [...teacher.unavailable, { day, period }] });
  const changed = { ...data, teachers: data.teachers.map((each) => (each.id === teacherId ? away(each) : each)) };
  const { conflicts } = inspect(changed, lessons);

  print(JSON.stringify({ possible, impossible, fill, conflicts, repaired: finish(repairUntimed(changed, lessons)) }));
`;

describe.skipIf(!hasHermes)('on a real Hermes VM', () => {
  let onNode;
  let onHermes;

  beforeAll(async () => {
    const folder = fileURLToPath(new URL('.', import.meta.url));
    onNode = await runOnNode(SCRIPT, folder);
    onHermes = runOnHermes(SCRIPT, folder);
  }, 300_000);

  it('the same seed gives the same complete timetable as on Node', () => {
    expect(onHermes.possible).toEqual(onNode.possible);
    expect(judge(onHermes.possible.data, onHermes.possible.lessons)).toMatchObject({ broken: [], score: 100 });
  });

  it('an impossible school gets the same timetable and proof', () => {
    expect(onHermes.impossible).toEqual(onNode.impossible);
    expect(onHermes.impossible.report.proofs).toMatchObject([{ kind: 'noRoomOfType' }]);
  });

  it('conflicts, fill and repair are the same', () => {
    const editing = ({ conflicts, fill, repaired }) => ({ conflicts, fill, repaired });
    expect(editing(onHermes)).toEqual(editing(onNode));
    expect(onHermes.conflicts).toMatchObject([{ kind: 'teacherUnavailable' }]);
    expect(onHermes.fill.options).toHaveLength(1);
    expect(onHermes.repaired.moves).not.toEqual([]);
  });
});
