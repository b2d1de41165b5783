import { type Course, filled, type Holder, NONE } from '../compile';
import { distinct } from '../lists';
import { type Block, blocksOf, periodsAt, type State } from '../state';
import { eachInSlices, type Work } from '../work';

const COURSES_A_YIELD = 20;

/** One course's need of a room in one block. `place` is that room's place in the block's `held`. */
type Seat = {
  block: Block;
  place: number;
  course: Course;
  day: number;
  periods: number;
  room: Holder | null;
  visit: number;
};

const seatsOf = (state: State, course: Course, kept: ReadonlySet<Block>): Seat[] => {
  const { kinds, holders, picking } = course.bundle;
  const place = holders.length + picking.indexOf(course);
  const seats: Seat[] = [];
  for (const block of kinds.flatMap((kind) => blocksOf(state, kind))) {
    if (block.start === NONE || kept.has(block)) continue;
    const day = state.school.slots.dayOf[block.start]!;
    const periods = periodsAt(state, block, block.start);
    seats.push({ block, place, course, day, periods, room: block.held[place]!, visit: 0 });
  }
  return seats;
};

/**
 * Hands the rooms out again, with every block where it stands: first so that they are big enough, and then, if it
 * `steadies`, so that a course has one room all week. Gives what each block then holds. Those in `kept` keep their rooms.
 */
export function* handOutRooms(state: State, kept: ReadonlySet<Block>, { steadies = true } = {}): Work<Holder[][]> {
  const { school, blocks, grid, busy } = state;
  const held = blocks.map((block) => block.held);
  const picking = school.courses.filter(({ rooms }) => rooms !== null && rooms.length > 1);
  if (picking.length === 0) return held;
  const seatAt = filled<Seat | null>(grid.length, null);
  /** By `room.dayRow + day`: the periods that are given out for good. */
  const settled = busy.slice();
  const log: [Seat, Holder | null][] = [];
  let visit = 0;

  const write = ({ room, block }: Seat, occupant: Seat | null): void => {
    if (room) seatAt.fill(occupant, room.slotRow + block.start, room.slotRow + block.start + block.length);
  };
  const sit = (seat: Seat, room: Holder | null): void => {
    write(seat, null);
    seat.room = room;
    write(seat, seat);
  };
  const isOpenTo = ({ day, periods }: Seat, room: Holder): boolean =>
    (periods & room.open[day]! & ~settled[room.dayRow + day]!) === periods;
  const occupantsOf = ({ block: { start, length } }: Seat, { slotRow }: Holder): Seat[] =>
    distinct(seatAt.slice(slotRow + start, slotRow + start + length)).filter((other) => other !== null);

  /** Whoever is there finds another room, and none that fitted ends in one too small. Changes nothing if it fails. */
  const moveInto = (seat: Seat, room: Holder): boolean => {
    if (!isOpenTo(seat, room)) return false;
    const others = occupantsOf(seat, room);
    if (others.some((other) => other.visit === visit)) return false;
    const mark = log.length;
    for (const each of [...others, seat]) {
      each.visit = visit;
      log.push([each, each.room]);
      sit(each, each === seat ? room : null);
    }
    if (others.every((other) => house(other, other.course.pupils <= room.seats ? other.course.pupils : 0))) return true;
    while (log.length > mark) sit(...log.pop()!);
    return false;
  };

  const house = (seat: Seat, pupils: number): boolean => {
    const rooms = seat.course.rooms!.filter(({ seats }) => seats >= pupils);
    const firstIn = ({ slotRow }: Holder): Seat | null => seatAt[slotRow + seat.block.start]!;
    const empty = rooms.find((room) => !firstIn(room) && isOpenTo(seat, room) && occupantsOf(seat, room).length === 0);
    return empty ? moveInto(seat, empty) : rooms.some((room) => firstIn(room)?.visit !== visit && moveInto(seat, room));
  };

  const attempt = (move: () => boolean): void => {
    visit++;
    log.length = 0;
    move();
  };

  const byCourse: Seat[][] = [];
  yield* eachInSlices(picking, COURSES_A_YIELD, (course) => {
    const seats = seatsOf(state, course, kept);
    if (seats.length > 0) byCourse.push(seats);
    for (const seat of seats) {
      write(seat, seat);
      settled[seat.room!.dayRow + seat.day]! ^= seat.periods;
    }
  });
  const allSeats = byCourse.flat();
  for (const seat of allSeats.filter(({ room, course }) => room!.seats < course.pupils)) {
    if (seat.room!.seats < seat.course.pupils) attempt(() => house(seat, seat.course.pupils));
    yield;
  }

  // One teacher's lessons never overlap, so keeping a teacher in one room leaves whole weeks free for the others.
  const favourite = filled<Holder | null>(school.holders.length, null);
  yield* eachInSlices(steadies ? byCourse : [], COURSES_A_YIELD, (seats) => {
    const { rooms, pupils, teachers, classes } = seats[0]!.course;
    const owner = (teachers[0] ?? classes[0]!).number;
    let best = seats[0]!.room!;
    let most = 0;
    for (const room of [favourite[owner] ?? best, ...rooms!]) {
      if (room.seats < pupils || !rooms!.includes(room)) continue;
      const open = seats.filter((seat) => isOpenTo(seat, room)).length;
      if (open > most) [best, most] = [room, open];
      if (most === seats.length) break;
    }
    favourite[owner] = best;
    for (const seat of seats) {
      if (seat.room !== best && most > 0) attempt(() => moveInto(seat, best));
      settled[seat.room!.dayRow + seat.day]! |= seat.periods;
    }
  });

  for (const { block, place, room } of allSeats) {
    if (held[block.number] === block.held) held[block.number] = block.held.slice();
    held[block.number]![place] = room!;
  }
  return held;
}
