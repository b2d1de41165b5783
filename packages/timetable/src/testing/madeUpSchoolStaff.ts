import { type Random, shuffle } from '../random';

type Department = 'maths' | 'languages' | 'science' | 'humanities' | 'sport' | 'arts';

export type Course = { name: string; color: string; hours: number; department: Department; roomType?: string };

export const CURRICULUM: readonly Course[] = [
  { name: 'Mathematics', color: '#e54459', hours: 5, department: 'maths' },
  { name: 'English', color: '#f58d3d', hours: 5, department: 'languages' },
  { name: 'French', color: '#fac52d', hours: 3, department: 'languages' },
  { name: 'Science', color: '#a6d930', hours: 4, department: 'science', roomType: 'Lab' },
  { name: 'History', color: '#2bc366', hours: 2, department: 'humanities' },
  { name: 'Geography', color: '#1bd0c9', hours: 2, department: 'humanities' },
  { name: 'Civics', color: '#1d99e9', hours: 1, department: 'humanities' },
  { name: 'Sport', color: '#4f48c4', hours: 3, department: 'sport', roomType: 'Gym' },
  { name: 'Art', color: '#af56b3', hours: 2, department: 'arts' },
  { name: 'Music', color: '#f0652a', hours: 1, department: 'arts' },
  { name: 'Computing', color: '#266f55', hours: 2, department: 'maths', roomType: 'Computer room' },
];

export const FULL_TIME_HOURS = 24;
export const PART_TIME_HOURS = 12;

/** One course of one class, with its teacher. All three are numbers from 0. */
export type Duty = { schoolClass: number; course: number; teacher: number };

/** `loads` holds each teacher's hours. */
export type Staffing = { duties: Duty[]; loads: number[] };

/** Each department goes through the classes in an order of its own, and hires when its newest teacher is full. */
export const hireStaff = (classCount: number, random: Random): Staffing => {
  const duties: Duty[] = [];
  const loads: number[] = [];
  const classes = Array.from({ length: classCount }, (_, i) => i);

  for (const department of new Set(CURRICULUM.map((course) => course.department))) {
    let hired = 0;
    let hoursLeft = 0;
    for (const schoolClass of shuffle(classes, random)) {
      CURRICULUM.forEach(({ hours, department: own }, course) => {
        if (own !== department) return;
        if (hours > hoursLeft) {
          // Two full-timers a department come first, which keeps a small school's staff small.
          hoursLeft = hired++ >= 2 && random(4) === 0 ? PART_TIME_HOURS : FULL_TIME_HOURS;
          loads.push(0);
        }
        const teacher = loads.length - 1;
        hoursLeft -= hours;
        loads[teacher]! += hours;
        duties.push({ schoolClass, course, teacher });
      });
    }
  }
  return { duties, loads };
};
