import { groupBy, type Work } from '@school-timetable/timetable';

import { addTo, distinct, memoised } from '../collections';
import { createDisjointSets } from '../disjointSets';
import { checkCount } from '../limits';
import type { Activity } from './activities';
import type { Fet } from './context';
import type { Absences } from './holderRules';
import { chooseClasses, type FetClass, splitClass } from './students';
import { textsIn } from './tree';
import { type Slot, slotsFrom } from './week';

/** Activities of one length that take place at one time. `starts` are those that suit them all. */
export type Bundle = { activities: Activity[]; classes: FetClass[]; length: number; starts: Slot[]; fixedAt?: Slot };

export type Audience = { classes: FetClass[]; isWhole: boolean };

export type Bundling = {
  classes: FetClass[];
  /** The classes of some atoms, and whether those are all their pupils. */
  audienceOf: (atoms: ReadonlySet<string>) => Audience;
  /** When all of its pupils are unavailable. */
  absenceOf: (each: FetClass) => Set<Slot>;
  bundles: Bundle[];
  /** How many activities run together though the file doesn't say so. */
  paired: number;
};

/** A class has a few dozen lessons, so this only bounds the work on a strange file. */
const PARTNERS_TRIED = 200;

const fixedTimeOf = ({ starts }: Activity): Slot | undefined => (starts?.length === 1 ? starts[0] : undefined);

const common = (a: readonly Slot[], b: readonly Slot[]): Slot[] => {
  const inB = new Set(b);
  return a.filter((slot) => inB.has(slot));
};

/** The lists of activities that the file starts at one time, each of one length. */
const sameStarts = ({ rules, byId }: Fet): Activity[][] =>
  rules.hard('ActivitiesSameStartingTime').flatMap((rule) => {
    const named = textsIn(rule, 'Activity_Id').flatMap((id) => byId.get(Number(id)) ?? []);
    const lists = [...groupBy(named, ({ length }) => length).values()];
    if (lists.length <= 1) rules.carry(rule);
    return lists;
  });

function* startsOfEach({ activities, week }: Fet, absences: Absences): Work<Map<Activity, Slot[]>> {
  const absenceOfAtoms = memoised(
    (atoms: ReadonlySet<string>) => new Set([...atoms].flatMap((atom) => [...absences.atom(atom)])),
  );
  const found = new Map<Activity, Slot[]>();
  for (const activity of activities) {
    const { teachers, room, atoms, starts, length } = activity;
    const away = [
      ...teachers.map(absences.teacher),
      absenceOfAtoms(atoms),
      ...(room === null ? [] : [absences.room(room)]),
    ];
    const suits = (start: Slot): boolean => {
      for (const absence of away) for (let i = 0; i < length; i++) if (absence.has(start + i)) return false;
      return true;
    };
    found.set(activity, (starts ?? week.startsOf(length)).filter(suits));
    yield;
  }
  return found;
}

function* bundle(
  fet: Fet,
  audienceOf: Bundling['audienceOf'],
  together: Activity[][],
  startsOf: Map<Activity, Slot[]>,
): Work<Pick<Bundling, 'bundles' | 'paired'>> {
  const sets = createDisjointSets<Activity | string>();
  for (const activities of together) for (const activity of activities) sets.join(activities[0]!, activity);
  // Two parts of a class whose lessons are fixed at one time are together too.
  for (const activity of fet.activities) {
    const at = fixedTimeOf(activity);
    if (at === undefined) continue;
    for (const { name } of audienceOf(activity.atoms).classes) sets.join(activity, `${at} ${activity.length} ${name}`);
  }

  const bundles: Bundle[] = [];
  for (const activities of groupBy(fet.activities, sets.rootOf).values()) {
    bundles.push({
      activities,
      classes: distinct(activities.flatMap(({ atoms }) => audienceOf(atoms).classes)),
      length: activities[0]!.length,
      starts: activities.map((activity) => startsOf.get(activity)!).reduce(common),
      fixedAt: activities.map(fixedTimeOf).find((at) => at !== undefined),
    });
    yield;
  }

  const clash = (a: Activity, b: Activity): boolean =>
    fet.students.overlap(a.atoms, b.atoms) ||
    a.teachers.some((teacher) => b.teachers.includes(teacher)) ||
    (a.room !== null && a.room === b.room);
  const canJoin = (host: Bundle, guest: Bundle): boolean =>
    host.length === guest.length &&
    guest.classes.every((each) => host.classes.includes(each)) &&
    !host.activities.some((a) => guest.activities.some((b) => clash(a, b))) &&
    // A pair that is left only a few of its times is seldom placed.
    common(host.starts, guest.starts).length * 2 >= Math.max(Math.min(host.starts.length, guest.starts.length), 1);

  const hosts = new Map<FetClass, Bundle[]>();
  const guests = new Set<Bundle>();
  const partial = bundles.filter(({ activities }) => activities.some(({ atoms }) => !audienceOf(atoms).isWhole));
  const paired = new Set<Activity>();
  for (const guest of partial.sort((a, b) => b.classes.length - a.classes.length)) {
    const candidates = (hosts.get(guest.classes[0]!) ?? []).slice(-PARTNERS_TRIED);
    const host =
      candidates.find((each) => each.classes.length === guest.classes.length && canJoin(each, guest)) ??
      candidates.find((each) => canJoin(each, guest));
    if (host) {
      host.activities.push(...guest.activities);
      host.starts = common(host.starts, guest.starts);
      host.fixedAt ??= guest.fixedAt;
      guests.add(guest);
      for (const activity of host.activities) paired.add(activity);
    } else for (const each of guest.classes) addTo(hosts, each, guest);
    yield;
  }
  return { bundles: bundles.filter((each) => !guests.has(each)), paired: paired.size };
}

/** Whether the class has a period for each of these, and no two are fixed in one. */
const fits = (bundles: readonly Bundle[], periods: number): boolean => {
  const fixed = bundles.flatMap(({ fixedAt, length }) => (fixedAt === undefined ? [] : slotsFrom(fixedAt, length)));
  return bundles.reduce((hours, { length }) => hours + length, 0) <= periods && new Set(fixed).size === fixed.length;
};

/**
 * Chooses the classes, and which lessons run together. A class whose subgroups' lessons still don't fit its week is
 * split into them, which loses nothing. `split` names those classes.
 */
export function* bundleActivities(fet: Fet, absences: Absences): Work<Bundling & { split: string[] }> {
  const together = sameStarts(fet);
  const startsOf = yield* startsOfEach(fet, absences);
  const absenceOf = memoised(
    ({ atoms }: FetClass) => new Set([...atoms].map((atom) => [...absences.atom(atom)]).reduce(common)),
  );
  const hours = new Map<string, number>();
  for (const { students, length } of fet.activities) {
    for (const name of students) hours.set(name, (hours.get(name) ?? 0) + length);
  }

  const split: string[] = [];
  for (let classes = chooseClasses(fet.students, ({ name }) => hours.get(name) ?? 0); ;) {
    const classOf = new Map(classes.flatMap((each) => [...each.atoms].map((atom) => [atom, each] as const)));
    const audienceOf = memoised((atoms: ReadonlySet<string>): Audience => {
      const found = distinct([...atoms].map((atom) => classOf.get(atom)!));
      return { classes: found, isWhole: found.reduce((size, each) => size + each.atoms.size, 0) === atoms.size };
    });
    const { bundles, paired } = yield* bundle(fet, audienceOf, together, startsOf);

    const bundlesOf = new Map<FetClass, Bundle[]>();
    for (const each of bundles) for (const attending of each.classes) addTo(bundlesOf, attending, each);
    const next: FetClass[] = [];
    for (const each of classes) {
      const own = bundlesOf.get(each) ?? [];
      const audiences = (): ReadonlySet<string>[] =>
        own.flatMap(({ activities }) => activities.map(({ atoms }) => atoms));
      const parts = fits(own, fet.week.open.length - absenceOf(each).size)
        ? [each]
        : splitClass(each, audiences(), fet.students);
      if (parts.length > 1) split.push(each.name);
      checkCount('Classes', next.length + parts.length);
      next.push(...parts);
      yield;
    }
    if (next.length === classes.length) return { classes, audienceOf, absenceOf, bundles, paired, split };
    classes = next;
  }
}
