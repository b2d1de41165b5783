import type { Requirement } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { teaches } from '../../usecases/records/courses';
import { FaultLine } from '../forms/FaultLine';
import { useSchoolData } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { type Successors, teachersOf } from './copying';
import { detailLine } from './detailLine';
import { findById } from './findById';
import { nameFault } from './naming';
import { PickOrName } from './PickOrName';

type Props = {
  courses: readonly Requirement[];
  value: Successors;
  onChange: (successors: Successors) => void;
  /** Given once saving was refused because of these fields. */
  fault?: { message?: string };
};

/** Asks who replaces each teacher in the copies of `courses`. */
export const SuccessorFields = ({ courses, value, onChange, fault }: Props): ReactElement => {
  const { t } = useTranslation();
  const { teachers, subjects } = useSchoolData();
  const fields = teachersOf(courses).map((id) => {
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
        nameFault={fault && nameFault(picked)}
      />
    );
  });
  return (
    <>
      <FaultLine fault={fault?.message} />
      {fields}
    </>
  );
};
