import { cachedByIdentity } from '@school-timetable/timetable';

const indexOf = cachedByIdentity(
  (records: readonly { id: string }[]) => new Map(records.map((record) => [record.id, record])),
);

export const findById = <Shape extends { id: string }>(
  records: readonly Shape[],
  id: string | null,
): Shape | undefined => (id === null ? undefined : (indexOf(records).get(id) as Shape | undefined));
