import { NONE } from '../../numbering/slots';
import { type Board, EVERY_CLASS, holdersOf } from '../../numbering/formerRules/board';
import { inspectBoard } from '../../numbering/formerRules/inspect';
import type { Work } from '../../work';
import { addObstacle, createWorkbench, type Step, type Workbench } from '../search/workbench';

/** A timetable under repair. It breaks no rule at any time. */
export type Site = {
  bench: Workbench;
  /** The lessons placed by hand that stay, as obstacles. */
  pins: Step[];
  /** The lessons that have no place yet. Placing all of them keeps every teacher within the maximum. */
  waiting: number[];
};

/** Going through this many lessons takes about as long as a slice of the search. */
export const LESSONS_A_SLICE = 500;

const holdersOfStep = ({ board, school, requirementOf }: Workbench, { lesson, room }: Step): number[] => {
  const requirement = requirementOf[lesson]!;
  const own = school.classOf[requirement]!;
  return holdersOf(board, own === NONE ? EVERY_CLASS : own, school.teacherOf[requirement]!, room);
};

export const isFree = (bench: Workbench, holder: number, slot: number): boolean => {
  const cell = holder * bench.school.slots.count + slot;
  return bench.grid[cell] === NONE && bench.blocked[cell] === 0;
};

/** No chain can place a lesson while its teacher or one of its classes is busy all week. */
export const hasTimeFor = (bench: Workbench, lesson: number): boolean =>
  holdersOfStep(bench, { lesson, slot: NONE, room: NONE }).every((holder) =>
    bench.school.slots.cells.some((_, slot) => isFree(bench, holder, slot)),
  );

/** A lesson that needs no room may keep the one it has. */
export const mayUseRoom = ({ school }: Workbench, requirement: number, room: number): boolean =>
  school.roomChoices[requirement]?.includes(room) ?? true;

/** The lesson in the slot where it stands, with today's teacher and class, and in its own room if it can be. */
const stayingPut = (bench: Workbench, lesson: number): Step | null => {
  const { board } = bench;
  const step = { lesson, slot: board.slotOf[lesson]!, room: NONE };
  if (step.slot === NONE || !holdersOfStep(bench, step).every((holder) => isFree(bench, holder, step.slot)))
    return null;
  const isVacant = (room: number): boolean => room === NONE || isFree(bench, board.firstRoom + room, step.slot);
  const present = board.roomOf[lesson]!;
  const room =
    mayUseRoom(bench, bench.requirementOf[lesson]!, present) && isVacant(present)
      ? present
      : (bench.roomsFor(lesson) ?? [NONE]).find(isVacant);
  return room === undefined ? null : { ...step, room };
};

/**
 * The lessons in conflict, by who has the best claim to stay: one placed by hand, then a common course, which is dear
 * to move, then one in the middle of a day, which would leave a gap.
 */
const rankClaims = (board: Board, lessons: number[]): number[] => {
  const { dayCount, dayOf, bitOf } = board.school.slots;
  const weaknessOf = (lesson: number): number => {
    const slot = board.slotOf[lesson]!;
    const schoolClass = board.classOf[lesson]!;
    const endsDay =
      slot !== NONE && schoolClass >= 0 && board.busy[schoolClass * dayCount + dayOf[slot]!]! < 2 * bitOf[slot]!;
    return (board.lessons[lesson]!.manual ? 0 : 4) + (schoolClass === EVERY_CLASS ? 0 : 2) + (endsDay ? 1 : 0);
  };
  return lessons
    .map((lesson) => ({ lesson, weakness: weaknessOf(lesson) }))
    .sort((a, b) => a.weakness - b.weakness || a.lesson - b.lesson)
    .map(({ lesson }) => lesson);
};

const seat = ({ bench, pins }: Site, lesson: number, slot: number, room: number, isPinned: boolean): void => {
  if (!isPinned) return bench.put(lesson, slot, room);
  const pin = { lesson, slot, room };
  pins.push(pin);
  addObstacle(bench, holdersOfStep(bench, pin), slot);
};

/** Keeps every lesson that can stay where it is. The others wait, along with the hours that have no lesson. */
export function* openSite(board: Board): Work<Site> {
  const { school, lessons } = board;
  const { conflictsOfLesson } = inspectBoard(board);
  const bench = createWorkbench(board);
  yield;
  const site: Site = { bench, pins: [], waiting: [] };
  const hoursLeft = school.hoursOf.slice();
  const loadLeft = school.data.teachers.map(({ maxWeeklyHours }) => maxWeeklyHours);

  const isWanted = (requirement: number): boolean =>
    requirement !== NONE && hoursLeft[requirement]! > 0 && loadLeft[school.teacherOf[requirement]!]! > 0;
  const count = (requirement: number): void => {
    hoursLeft[requirement]!--;
    loadLeft[school.teacherOf[requirement]!]!--;
  };
  const keep = (lesson: number, slot: number, room: number): void => {
    count(board.requirementOf[lesson]!);
    seat(site, lesson, slot, room, lessons[lesson]!.manual);
  };

  for (let lesson = 0; lesson < lessons.length; lesson++) {
    if (!conflictsOfLesson.has(lesson)) keep(lesson, board.slotOf[lesson]!, board.roomOf[lesson]!);
    if (lesson % LESSONS_A_SLICE === 0) yield;
  }
  const homeless: number[] = [];
  const claims = rankClaims(board, [...conflictsOfLesson.keys()]);
  for (let i = 0; i < claims.length; i++) {
    if (i % LESSONS_A_SLICE === 0) yield;
    const lesson = claims[i]!;
    const step = isWanted(board.requirementOf[lesson]!) ? stayingPut(bench, lesson) : null;
    if (step) keep(lesson, step.slot, step.room);
    else homeless.push(lesson);
  }
  const wait = (lesson: number): void => {
    count(bench.requirementOf[lesson]!);
    site.waiting.push(lesson);
  };
  for (const lesson of homeless) if (isWanted(board.requirementOf[lesson]!)) wait(lesson);
  for (let requirement = 0; requirement < hoursLeft.length; requirement++) {
    while (isWanted(requirement)) wait(bench.addLesson(requirement));
  }
  return site;
}

/** A legal timetable from elsewhere, to be compared with the board and brought closer to it. */
export function* siteFrom(board: Board, other: Board): Work<Site> {
  const site: Site = { bench: createWorkbench(board), pins: [], waiting: [] };
  for (let index = 0; index < other.lessons.length; index++) {
    if (index % LESSONS_A_SLICE === 0) yield;
    const lesson = site.bench.addLesson(other.requirementOf[index]!);
    seat(site, lesson, other.slotOf[index]!, other.roomOf[index]!, other.lessons[index]!.manual);
  }
  return site;
}
