import type { Cell } from '../entities/week';
import { periodsBefore } from '../numbering/dayMasks';
import type { NumberedSchool } from '../numbering/numberSchool';
import { filled, NONE } from '../numbering/slots';
import type { Work } from '../work';
import { distinct, sum } from './lists';
import type { Pace } from './pace';

/** What every proof starts from: when teachers can teach, and how long each class's days can and must be. */
export type Survey = NumberedSchool & {
  pace: Pace;
  /** By teacher: the slots in which they are available. */
  openSlots: number[][];
  /** By class: the teachers and the ids of its own requirements. */
  teachersOfClass: number[][];
  requirementIdsOfClass: string[][];
  /** By class and day: how many lessons the day can hold without a gap. */
  reach: number[][];
  /** By day: the same for a common course, which every class must reach. */
  commonReach: number[];
  /** By class: the first period of each day in which none of its teachers is available. */
  cuts: Cell[][];
  /** By class and day: how many lessons the day must hold, since the other days cannot hold them all. */
  mustHold: number[][];
};

/** The ids of these records, each once, in the school's order. */
export const idsOf = (records: readonly { id: string }[], numbers: readonly number[]): string[] =>
  distinct(numbers)
    .sort((a, b) => a - b)
    .map((number) => records[number]!.id);

export const hoursOfAll = ({ hoursOf }: NumberedSchool, requirements: readonly number[]): number =>
  sum(requirements.map((requirement) => hoursOf[requirement]!));

export const teachersOfAll = ({ teacherOf }: NumberedSchool, requirements: readonly number[]): number[] =>
  distinct(requirements.map((requirement) => teacherOf[requirement]!));

/** A class's own requirements and the common courses. */
export const curriculumOf = (school: NumberedSchool, schoolClass: number): number[] =>
  school.requirementsOfClass[schoolClass]!.concat(school.commonRequirements);

export const availableAt = (
  { slots, unavailable }: NumberedSchool,
  teachers: readonly number[],
  slot: number,
): number[] => {
  const { dayCount } = slots;
  const day = slots.dayOf[slot]!;
  const bit = slots.bitOf[slot]!;
  const available: number[] = [];
  for (let i = 0; i < teachers.length; i++) {
    if ((unavailable[teachers[i]! * dayCount + day]! & bit) === 0) available.push(teachers[i]!);
  }
  return available;
};

/** The cells in which fewer than `wanted` of these teachers are available. */
export const cellsWithTooFew = (school: NumberedSchool, teachers: readonly number[], wanted: number): Cell[] =>
  school.slots.cells.filter((_, slot) => availableAt(school, teachers, slot).length < wanted);

/** Whether a slot is among the first `lengths[day]` of its day. */
export const isWithin = ({ slots }: NumberedSchool, lengths: readonly number[], slot: number): boolean =>
  slot - slots.firstOfDay[slots.dayOf[slot]!]! < lengths[slots.dayOf[slot]!]!;

/** Whether periods without any of its teachers leave a class too few slots. */
export const isCutShort = ({ cuts, reach, classHours }: Survey, schoolClass: number): boolean =>
  cuts[schoolClass]!.length > 0 && sum(reach[schoolClass]!) < classHours[schoolClass]!;

export const reachOfRequirement = (survey: Survey, requirement: number): number[] =>
  survey.classOf[requirement] === NONE ? survey.commonReach : survey.reach[survey.classOf[requirement]!]!;

const lengthsBeforeCuts = ({ slots, unavailable }: NumberedSchool, teachers: readonly number[]): number[] =>
  slots.dayLength.map((length, day) => {
    const pastTheEnd = 1 << length;
    let allAway = pastTheEnd - 1;
    for (let i = 0; i < teachers.length; i++) allAway &= unavailable[teachers[i]! * slots.dayCount + day]!;
    return periodsBefore(allAway | pastTheEnd);
  });

export function* surveySchool(school: NumberedSchool, pace: Pace): Work<Survey> {
  const { data, slots, unavailable } = school;
  const survey: Survey = {
    ...school,
    pace,
    openSlots: [],
    teachersOfClass: [],
    requirementIdsOfClass: [],
    reach: [],
    commonReach: filled(slots.dayCount, slots.count),
    cuts: [],
    mustHold: [],
  };

  for (let teacher = 0; teacher < data.teachers.length; teacher++) {
    const open: number[] = [];
    for (let slot = 0; slot < slots.count; slot++) {
      if ((unavailable[teacher * slots.dayCount + slots.dayOf[slot]!]! & slots.bitOf[slot]!) === 0) open.push(slot);
    }
    survey.openSlots.push(open);
    if (pace(2 * slots.count)) yield;
  }

  const commonTeachers = teachersOfAll(school, school.commonRequirements);
  for (let schoolClass = 0; schoolClass < data.classes.length; schoolClass++) {
    const hours = school.classHours[schoolClass]!;
    const teachers = teachersOfAll(school, school.requirementsOfClass[schoolClass]!);
    const lengths = lengthsBeforeCuts(school, teachers.concat(commonTeachers));
    const reach = lengths.map((length) => Math.min(length, hours));
    const spare = Math.max(0, sum(reach) - hours);
    survey.teachersOfClass.push(teachers);
    survey.requirementIdsOfClass.push(idsOf(data.requirements, school.requirementsOfClass[schoolClass]!));
    survey.reach.push(reach);
    survey.mustHold.push(reach.map((length) => Math.max(0, length - spare)));
    survey.cuts.push(
      lengths.flatMap((length, day) =>
        length < Math.min(hours, slots.dayLength[day]!) ? slots.cells[slots.firstOfDay[day]! + length]! : [],
      ),
    );
    reach.forEach((length, day) => (survey.commonReach[day] = Math.min(survey.commonReach[day]!, length)));
    if (pace(300)) yield;
  }
  return survey;
}
