import { groupBy, type Work } from '@school-timetable/timetable';

import { addTo, memoised } from '../collections';
import type { Activity } from './activities';
import type { Fet } from './context';
import { listIn, numberIn, type Tag, tagIn, textIn, textsIn } from './tree';

/** What FET writes for a room whose size nobody gave. */
const UNLIMITED = 30_000;

export type FetRooms = {
  /** Of each real room. */
  capacities: Map<string, number | null>;
  /** A kind of room is named by the first subject that needs it. */
  kindOfRoom: Map<string, string>;
  kindOfSubject: Map<string, string>;
};

/** The rules that say where each activity is. A home room counts only for an activity that has no other rule. */
const findRoomRules = ({ rules, activities, byId }: Fet): Map<Activity, Tag[]> => {
  const found = new Map<Activity, Tag[]>();
  const apply = (kind: string, pick: (rule: Tag) => readonly Activity[] | undefined): void => {
    for (const rule of rules.hard(`${kind}Room`, `${kind}Rooms`)) {
      rules.carry(rule);
      for (const activity of pick(rule) ?? []) addTo(found, activity, rule);
    }
  };
  const bySubject = groupBy(activities, ({ subject }) => subject);
  const ofSubject = (rule: Tag): Activity[] => bySubject.get(textIn(rule, 'Subject')) ?? [];
  const tagged = (rule: Tag, among: readonly Activity[]): Activity[] => {
    const tag = textIn(rule, 'Activity_Tag');
    return among.filter(({ tags }) => tags.includes(tag));
  };
  apply('ActivityPreferred', (rule) => [byId.get(numberIn(rule, 'Activity_Id')) ?? []].flat());
  apply('SubjectPreferred', ofSubject);
  apply('ActivityTagPreferred', (rule) => tagged(rule, activities));
  apply('SubjectActivityTagPreferred', (rule) => tagged(rule, ofSubject(rule)));

  const homeless = activities.filter((activity) => !found.has(activity));
  for (const [kind, tag, field] of [
    ['TeacherHome', 'Teacher', 'teachers'],
    ['StudentsSetHome', 'Students', 'students'],
  ] as const) {
    const byOwner = groupBy(homeless, (activity) => activity[field].length === 1 && activity[field][0]);
    apply(kind, (rule) => byOwner.get(textIn(rule, tag)));
  }
  return found;
};

/**
 * Gives an activity its `room` where the file leaves it one. A choice of rooms becomes a kind of room, where all of a
 * subject's lessons have that choice and the rooms are of no other kind.
 */
export function* applyRooms(fet: Fet): Work<FetRooms> {
  const capacities: FetRooms['capacities'] = new Map();
  for (const room of listIn(fet.file, 'Rooms', 'Room')) {
    const capacity = numberIn(room, 'Capacity');
    if (textIn(room, 'Virtual').trim() === 'true') continue;
    capacities.set(
      textIn(room, 'Name'),
      Number.isInteger(capacity) && capacity > 0 && capacity < UNLIMITED ? capacity : null,
    );
  }

  const roomRules = findRoomRules(fet);
  const roomsIn = memoised((rule: Tag) => new Set(textsIn(rule, tagIn(rule, 'Room') ? 'Room' : 'Preferred_Room')));
  const choices = new Map<Activity, string[]>();
  for (const [activity, rules] of roomRules) {
    const rooms = [...roomsIn(rules[0]!)].filter(
      (room) => capacities.has(room) && rules.every((rule) => roomsIn(rule).has(room)),
    );
    const fitting = rooms.filter((room) => activity.headcount <= (capacities.get(room) ?? Infinity));
    if (rooms.length === 1 || fitting.length === 1) activity.room = fitting[0] ?? rooms[0]!;
    choices.set(activity, rooms.sort());
    yield;
  }

  const kindOfRoom = new Map<string, string>();
  const kindOfSubject = new Map<string, string>();
  const kinds = new Map<string, string>();
  const keyOf = (activity: Activity): string => JSON.stringify(choices.get(activity) ?? []);
  for (const [subject, activities] of groupBy(fet.activities, (activity) => activity.subject)) {
    const undecided = activities.filter(({ room }) => room === null);
    const rooms = choices.get(undecided[0]!) ?? [];
    const key = keyOf(undecided[0]!);
    const isKind =
      rooms.length > 0 &&
      activities.every((each) => (each.room === null ? keyOf(each) === key : rooms.includes(each.room))) &&
      (kinds.has(key) || !rooms.some((room) => kindOfRoom.has(room)));
    if (isKind) {
      if (!kinds.has(key)) kinds.set(key, subject);
      kindOfSubject.set(subject, kinds.get(key)!);
      for (const room of rooms) kindOfRoom.set(room, kinds.get(key)!);
    } else for (const activity of undecided) roomRules.get(activity)?.forEach(fet.rules.drop);
    yield;
  }
  return { capacities, kindOfRoom, kindOfSubject };
}
