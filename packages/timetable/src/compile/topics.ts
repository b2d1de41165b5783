import { cachedByIdentity } from '../cachedByIdentity';
import type { Subject } from '../entities';
import type { Bundle, Compiled, Holder } from './compiled';
import { filled } from './masks';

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

export type Topics = {
  all: Topic[];
  /** By bundle: its topic in each of its classes, in the order of its `holders`. */
  ofBundle: Topic[][];
};

export const openDaysOf = ({ open }: Holder): number => open.filter((mask) => mask !== 0).length;

export const topicsOf = cachedByIdentity(({ slots, classes, bundles }: Compiled): Topics => {
  const all: Topic[] = [];
  const ofBundle = filled<Topic[]>(bundles.length, []);
  const latest = new Map<Subject | Bundle, Topic>();
  for (const schoolClass of classes) {
    const openDays = openDaysOf(schoolClass);
    for (let i = 0; i < schoolClass.bundles.length; i++) {
      const bundle = schoolClass.bundles[i]!;
      const { courses, kinds, classCount } = bundle;
      const key = courses[0]!.record.togetherId ? bundle : courses[0]!.subject;
      let topic = latest.get(key);
      if (topic?.schoolClass !== schoolClass) {
        const number = all.length;
        topic = { number, dayRow: number * slots.dayCount, schoolClass, bundle, lessons: 0, openDays, late: 0 };
        latest.set(key, topic);
        all.push(topic);
      }
      for (let k = 0; k < kinds.length; k++) topic.lessons += kinds[k]!.count;
      for (let c = 0; c < courses.length; c++) {
        const course = courses[c]!;
        if (course.subject.prefersMorning && course.classes.includes(schoolClass)) topic.late = slots.afternoon;
      }
      if (classCount === 1) ofBundle[bundle.number] = [topic];
      else {
        if (ofBundle[bundle.number]!.length === 0) ofBundle[bundle.number] = filled(classCount, topic);
        ofBundle[bundle.number]![bundle.holders.indexOf(schoolClass)] = topic;
      }
    }
  }
  return { all, ofBundle };
});
