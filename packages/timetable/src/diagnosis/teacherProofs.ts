import type { Work } from '../work';
import { type Crowd, figuresOf, findCrowds } from './crowding';
import { distinct } from './lists';
import type { Proof } from './proof';
import { hoursOfAll, idsOf, isCutShort, type Survey } from './survey';

export const alone = (requirement: number): number[] => [requirement];

/** Nothing when its classes are all cut short, since that is the cause to tell. */
export const outOfReach = (survey: Survey, crowd: Crowd): Proof[] => {
  const classes = distinct(crowd.own.map((requirement) => survey.classOf[requirement]!));
  if (classes.every((schoolClass) => isCutShort(survey, schoolClass))) return [];
  return [
    {
      kind: 'teachersOutOfReach',
      classIds: idsOf(survey.data.classes, classes),
      teacherIds: crowd.teacherIds,
      cuts: distinct(classes.flatMap((schoolClass) => survey.cuts[schoolClass]!)),
      ...figuresOf(survey, crowd, crowd.own.concat(crowd.common)),
    },
  ];
};

export function* proveCommonCourses(survey: Survey): Work<Proof[]> {
  return (yield* findCrowds(survey, [], 1)).map((crowd) => ({
    kind: 'commonShortOfSlots',
    subjectIds: idsOf(
      survey.data.subjects,
      crowd.common.map((requirement) => survey.subjectOf[requirement]!),
    ),
    teacherIds: crowd.teacherIds,
    ...figuresOf(survey, crowd, crowd.common),
  }));
}

export function* proveTeachers(survey: Survey): Work<Proof[]> {
  const { data, requirementsOfTeacher } = survey;
  const proofs: Proof[] = [];
  for (let teacher = 0; teacher < data.teachers.length; teacher++) {
    const own = requirementsOfTeacher[teacher]!.filter((requirement) => !data.requirements[requirement]!.isCommon);
    for (const crowd of yield* findCrowds(survey, own.map(alone), 1)) {
      if (crowd.own.length === 0) continue;
      if (crowd.withoutGaps) proofs.push(...outOfReach(survey, crowd));
      else if (crowd.teacherIds.length > 1) {
        proofs.push({
          kind: 'teacherBesideCommon',
          teacherId: data.teachers[teacher]!.id,
          commonHours: hoursOfAll(survey, crowd.common),
          ...figuresOf(survey, crowd, crowd.own),
        });
      }
    }
  }
  return proofs;
}
