export const days = {
  0: 'Monday',
  1: 'Tuesday',
  2: 'Wednesday',
  3: 'Thursday',
  4: 'Friday',
  5: 'Saturday',
  6: 'Sunday',
};

export const daysInSentence = days;

export const shortDays = { 0: 'Mon', 1: 'Tue', 2: 'Wed', 3: 'Thu', 4: 'Fri', 5: 'Sat', 6: 'Sun' };

export const terms = {
  cell: '{{day}} period {{period}}',
  noSuchDay: 'day {{number}}',
  lesson: '{{subject}} for {{className}}',
  commonLesson: '{{subject}} for all classes',
  deletedLesson: 'A deleted course for {{className}}',
  allClasses: 'all classes',
  allClassesTitle: 'All classes',
  noTeacher: 'no teacher',
  noOneClass: 'no single class',
  group: '{{subject}} ({{group}})',
  longLesson: '{{lesson}} ({{count}} periods)',
  lessons_zero: 'no lesson',
  lessons_one: '{{count}} lesson',
  lessons_other: '{{count}} lessons',
  maxDailyHours_one: '{{count}} hour a day',
  maxDailyHours_other: '{{count}} hours a day',
  maxDays_one: '{{count}} day a week',
  maxDays_other: '{{count}} days a week',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  periods_zero: 'no period',
  periods_one: '{{count}} period',
  periods_other: '{{count}} periods',
  and: '{{first}} and {{last}}',
  andMore: '{{first}} and {{count}} more',
};

export const deleted = {
  class: 'a deleted class',
  teacher: 'a deleted teacher',
  subject: 'a deleted subject',
  room: 'a deleted room',
  requirement: 'a deleted course',
};
