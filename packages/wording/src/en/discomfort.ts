import type { DiscomfortName } from '@school-timetable/timetable';

/** A phrase for each term, with or without a plural. */
type ByTerm = { [Key in `${DiscomfortName}${'' | '_one' | '_other'}` | 'smallRoom']?: string };

export const discomfortName = {
  bunching: 'Bunched subjects',
  freePeriods: 'Free periods of classes',
  loneLessons: 'Days with a lone lesson',
  unevenness: 'Uneven days',
  longDays: 'Long days of teachers',
  teacherGaps: 'Teacher gaps',
  scatter: 'Subjects split in a day',
  closeDays: 'Subjects on days in a row',
  lateLessons: 'Morning subjects held late',
} satisfies Record<DiscomfortName, string>;

export const discomfortCase = {
  bunching: '{{name}} has {{lessons}} of {{subject}} on {{day}}, where {{fair}} would do.',
  freePeriods_one: '{{name}} has a free period on {{day}}, in period {{periods}}.',
  freePeriods_other: '{{name}} has {{count}} free periods on {{day}}, in periods {{periods}}.',
  loneLessons: '{{name}} comes in on {{day}} for period {{periods}} only.',
  unevenness: '{{name}} has {{hours}} on {{day}}, against {{fair}} in a level week.',
  longDays: '{{name}} teaches {{hours}} on {{day}}, where {{fair}} would be enough.',
  teacherGaps_one: '{{name}} has a gap on {{day}}, in period {{periods}}.',
  teacherGaps_other: '{{name}} has {{count}} gaps on {{day}}, in periods {{periods}}.',
  scatter: '{{name}} returns to {{subject}} later on {{day}}: it has periods {{periods}}.',
  closeDays: '{{name}} has {{subject}} only on days in a row: {{days}}.',
  lateLessons_one: '{{name}} has {{subject}} late on {{day}}, in period {{periods}}.',
  lateLessons_other: '{{name}} has {{subject}} late on {{day}}, in periods {{periods}}.',
  smallRoom: '{{room}} seats {{capacity}}, but {{lesson}} has {{students}} students.',
} satisfies ByTerm;

/** For the terms that also count falling short of their norm. */
export const discomfortShort = {
  bunching: '{{name}} has {{lessons}} of {{subject}} on {{day}}, against {{fair}} in an even spread.',
  unevenness: '{{name}} has {{hours}} on {{day}}, against {{fair}} in a level week.',
} satisfies ByTerm;

export const worse = {
  bunching: 'Bunches subjects',
  freePeriods_one: 'Adds a free period',
  freePeriods_other: 'Adds {{count}} free periods',
  loneLessons_one: 'Brings a teacher in for a lone lesson',
  loneLessons_other: 'Adds {{count}} days with a lone lesson',
  unevenness: 'Makes days less even',
  longDays: 'Makes a teacher’s day too long',
  teacherGaps_one: 'Adds a teacher gap',
  teacherGaps_other: 'Adds {{count}} teacher gaps',
  scatter: 'Splits a subject within a day',
  closeDays_one: 'Puts a subject on days in a row',
  closeDays_other: 'Puts {{count}} subjects on days in a row',
  lateLessons_one: 'Holds a morning subject late',
  lateLessons_other: 'Holds {{count}} periods of morning subjects late',
} satisfies ByTerm;

export const better = {
  bunching: 'Spreads subjects better',
  freePeriods_one: 'Removes a free period',
  freePeriods_other: 'Removes {{count}} free periods',
  loneLessons_one: 'Spares a teacher a lone lesson',
  loneLessons_other: 'Removes {{count}} days with a lone lesson',
  unevenness: 'Evens out the days',
  longDays: 'Shortens a teacher’s long day',
  teacherGaps_one: 'Removes a teacher gap',
  teacherGaps_other: 'Removes {{count}} teacher gaps',
  scatter: 'Splits subjects less within a day',
  closeDays_one: 'Spaces out a subject’s days',
  closeDays_other: 'Spaces out the days of {{count}} subjects',
  lateLessons_one: 'One late period fewer for a morning subject',
  lateLessons_other: '{{count}} late periods fewer for morning subjects',
} satisfies ByTerm;
