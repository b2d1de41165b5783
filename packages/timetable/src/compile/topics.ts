import type { Subject } from '../entities';
import type { Bundle, Compiled, Holder, Topic } from './compiled';
import { filled } from './masks';

/** Enters the topics of one class. Its bundles must be complete. */
export const addTopics = ({ slots, topics }: Compiled, schoolClass: Holder): void => {
  const own = new Map<Subject | Bundle, Topic>();
  const { openDays } = schoolClass;
  schoolClass.bundles.forEach((bundle) => {
    const { courses, classCount } = bundle;
    const { record, subject } = courses[0]!;
    const key = record.togetherId ? bundle : subject;
    let topic = own.get(key);
    if (!topic) {
      const number = topics.length;
      topic = { number, dayRow: number * slots.dayCount, schoolClass, bundle, lessons: 0, openDays, late: 0 };
      own.set(key, (topics[number] = topic));
    }
    topic.lessons += record.longLessons ? bundle.kinds.reduce((sum, { count }) => sum + count, 0) : bundle.hours;
    const mayBeEarly = courses.length > 1 || subject.prefersMorning;
    if (mayBeEarly && courses.some((each) => each.subject.prefersMorning && each.classes.includes(schoolClass))) {
      topic.late = slots.afternoon;
    }
    if (classCount === 1) bundle.topics = [topic];
    else {
      if (bundle.topics.length === 0) bundle.topics = filled(classCount, topic);
      bundle.topics[bundle.holders.indexOf(schoolClass)] = topic;
    }
  });
};
