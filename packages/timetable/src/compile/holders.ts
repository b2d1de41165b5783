import { type HolderType, nameKey, type Room, type SchoolClass, type SchoolData, type Teacher } from '../entities';
import { groupBy } from '../lists';
import type { Compiled, Holder } from './compiled';
import { countAll, UNLIMITED } from './masks';
import { type Slots, without } from './slots';

type Holders = Pick<Compiled, 'holders' | 'classes' | 'teachers' | 'rooms' | 'holderById' | 'roomsOfType'>;

const groupByType = (records: readonly Room[], rooms: Holder[]): Map<string, Holder[]> => {
  const typeOf = new Map(rooms.map((room, i) => [room, nameKey(records[i]!.roomType ?? '')]));
  const smallestFirst = rooms
    .filter((room) => typeOf.get(room))
    .sort((a, b) => a.seats - b.seats || a.number - b.number);
  return groupBy(smallestFirst, (room) => typeOf.get(room)!);
};

export const compileHolders = (data: SchoolData, slots: Slots): Holders => {
  const holders: Holder[] = [];
  const holderById: Holders['holderById'] = { class: new Map(), teacher: new Map(), room: new Map() };
  const capacity = countAll(slots.usable);

  const add = (type: HolderType, record: { id: string } & Partial<SchoolClass & Teacher & Room>): Holder => {
    const number = holders.length;
    const open = without(slots, slots.usable, record.unavailable);
    const holder: Holder = {
      number,
      type,
      id: record.id,
      slotRow: number * slots.count,
      dayRow: number * slots.dayCount,
      open,
      capacity: open === slots.usable ? capacity : countAll(open),
      openDays: open.includes(0) ? open.filter(Boolean).length : open.length,
      bundles: [],
      hours: 0,
      gapsAllowed: type !== 'class' || record.gapsAllowed === true,
      maxWeeklyHours: record.maxWeeklyHours ?? UNLIMITED,
      maxDailyHours: record.maxDailyHours ?? UNLIMITED,
      maxDays: record.maxDays ?? UNLIMITED,
      seats: record.capacity ?? UNLIMITED,
    };
    holders.push(holder);
    holderById[type].set(record.id, holder);
    return holder;
  };

  const classes = data.classes.map((record) => add('class', record));
  const teachers = data.teachers.map((record) => add('teacher', record));
  const rooms = data.rooms.map((record) => add('room', record));
  return { holders, classes, teachers, rooms, holderById, roomsOfType: groupByType(data.rooms, rooms) };
};
