import type { HolderType, Requirement, SchoolData, Subject } from '../entities';
import type { Slots } from './slots';

/** A class, teacher or room: what holds one lesson at a time. */
export type Holder = {
  /** Its place in `holders`. */
  number: number;
  type: HolderType;
  id: string;
  /** Where its entries begin in a list by holder and slot, and in one by holder and day. */
  slotRow: number;
  dayRow: number;
  /** By day: the periods in which it can have a lesson. */
  open: number[];
  /** How many periods, and how many days, are open. */
  capacity: number;
  openDays: number;
  /** The bundles that always hold it, and their hours. A room's leave out those that only may pick it. */
  bundles: Bundle[];
  hours: number;
  /** False only for a class that keeps the no-gap rule. */
  gapsAllowed: boolean;
  /** These four are `UNLIMITED` where there is no limit. */
  maxWeeklyHours: number;
  maxDailyHours: number;
  maxDays: number;
  seats: number;
};

export type Course = {
  /** Its place in `data.requirements`. */
  number: number;
  record: Requirement;
  subject: Subject;
  classes: Holder[];
  teachers: Holder[];
  /** The rooms that it may use, smallest first. Null when it needs none, and empty when none will do. */
  rooms: Holder[] | null;
  /** The seats that it takes; 0 when it runs together with others. */
  pupils: number;
  bundle: Bundle;
};

/** Courses that run together, or one that runs alone. */
export type Bundle = {
  number: number;
  courses: Course[];
  /** Of each of its courses, so that it counts once in a class's hours. */
  hours: number;
  /** What each of its lessons holds for sure, each once: `classCount` classes, then teachers, then rooms. */
  holders: Holder[];
  classCount: number;
  /** The courses that also pick one of several rooms. */
  picking: Course[];
  /** By day: the periods open to all its holders, subjects and courses. None when its courses can't be held at once. */
  open: number[];
  kinds: Kind[];
  /** Its topic in each of its classes. */
  topics: Topic[];
};

/** A block is one lesson of each course in a bundle, placed and moved as one. Blocks of a kind are interchangeable. */
export type Kind = {
  number: number;
  bundle: Bundle;
  length: number;
  count: number;
  /** By day: the periods in which its blocks can start. */
  starts: number[];
  /** A fixed time is a kind of its own, with one block, and one start unless that is closed. */
  fixedAt: { day: number; period: number } | null;
};

/** One subject in one class, whoever teaches it. To a class, courses that run together are one subject of their own. */
export type Topic = {
  number: number;
  /** Where its entries begin in a list by topic and day. */
  dayRow: number;
  schoolClass: Holder;
  /** The first of its bundles, which names it. */
  bundle: Bundle;
  /** A long lesson counts once. */
  lessons: number;
  /** The days on which the class has an open period. */
  openDays: number;
  /** The periods that are late for it: the afternoon if it prefers mornings, and otherwise none. */
  late: number;
};

/** A school as the engine sees it. Common, shared, co-taught and together courses are only longer lists of holders. */
export type Compiled = {
  data: SchoolData;
  slots: Slots;
  /** Classes, then teachers, then rooms, each in the order of `data`. */
  holders: Holder[];
  classes: Holder[];
  teachers: Holder[];
  rooms: Holder[];
  holderById: Record<HolderType, Map<string, Holder>>;
  /** By the `nameKey` of the type, smallest first. */
  roomsOfType: Map<string, Holder[]>;
  courses: Course[];
  courseById: Map<string, Course>;
  bundles: Bundle[];
  kinds: Kind[];
  topics: Topic[];
  /** Summed over courses, as the score counts them. */
  requiredHours: number;
};
