import { type Requirement, teacherIdsOf } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { teaches } from '../../usecases/records/courses';
import { useSchoolData } from '../stores';
import { detailLine } from './detailLine';
import { findById } from './findById';
import { nameFault, type Successors } from './naming';
import { PickOrName } from './PickOrName';

/** The teachers of these courses, those with the most hours first. */
export const teachersOf = (courses: readonly Requirement[]): string[] => {
  const hours = new Map<string, number>();
  for (const course of courses) {
    for (const id of teacherIdsOf(course)) hours.set(id, (hours.get(id) ?? 0) + course.weeklyHours);
  }
  return [...hours.keys()].sort((a, b) => hours.get(b)! - hours.get(a)!);
};

type Props = {
  courses: readonly Requirement[];
  value: Successors;
  onChange: (successors: Successors) => void;
  showsFaults: boolean;
};

/** Asks who replaces each teacher in the copies of `courses`. */
export const SuccessorFields = ({ courses, value, onChange, showsFaults }: Props): ReactElement[] => {
  const { t } = useTranslation();
  const { teachers, subjects } = useSchoolData();
  return teachersOf(courses).map((id) => {
    const picked = value[id] ?? { id, name: '' };
    const name = findById(teachers, id)?.name;
    const taught = courses.filter((course) => teaches(course, id));
    return (
      <PickOrName
        key={id}
        type="teacher"
        label={t('curriculum.inPlaceOf', { name })}
        hint={detailLine(...new Set(taught.map(({ subjectId }) => findById(subjects, subjectId)?.name)))}
        value={picked}
        onChange={(next) => onChange({ ...value, [id]: next })}
        nameFault={showsFaults ? nameFault(picked) : undefined}
      />
    );
  });
};
