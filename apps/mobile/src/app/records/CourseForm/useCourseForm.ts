import { classIdsOf, type Requirement, requirementSchema } from '@school-timetable/timetable';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { attends, replaceTwins, twinsOf } from '../../../usecases/records/courses';
import { choose, confirm } from '../../components/confirm';
import { resolverFor } from '../../forms/resolverFor';
import { useCheckedForm, useTyped } from '../../forms/useCheckedForm';
import { NEW_RECORD } from '../../navigation/routes';
import { useRecords, useSchoolData, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { subjectText } from '../courseTexts';
import { namesOf } from '../detailLine';
import { findById } from '../findById';
import { startNaming } from '../naming';
import type { Saved } from '../RecordSheet';
import {
  blankCourse,
  type CourseFieldsProps,
  draftOf,
  findCourseFaults,
  partnerChanges,
  type Preset,
  type TypedCourse,
  typedCourse,
} from './courseDraft';

type Agreed = Requirement & { replacesTwins?: boolean };

type CourseFormState = {
  fields: CourseFieldsProps;
  /** Says which of its classes have the subject already. */
  twinRemark: string | undefined;
  sheet: {
    form: UseFormReturn<TypedCourse, unknown, Agreed>;
    ask: (course: Agreed) => Promise<Agreed | null>;
    save: (course: Agreed) => Promise<Saved>;
    startAnother: () => void;
  };
};

export const useCourseForm = (record: Requirement | undefined, preset: Preset): CourseFormState => {
  const { t } = useTranslation();
  const { records, state } = useServices();
  const data = useSchoolData();
  const [opened] = useState(record);
  const setting = { data, courses: useRecords('requirement'), opened };
  const [defaultValues] = useState(() => {
    const blank = blankCourse(data, preset, records.newId);
    return opened ? typedCourse(setting, opened, blank) : blank;
  });
  const form = useCheckedForm<TypedCourse, Agreed>({
    defaultValues,
    resolver: resolverFor<TypedCourse, Agreed>(
      requirementSchema,
      (values) => draftOf(values, setting).course,
      (values) => findCourseFaults(values, setting),
    ),
  });
  const { typed, onChange, faultAt } = useTyped(form);
  const draft = draftOf(typed, setting);

  const twins = twinsOf(data, draft.course, opened).filter((twin) => !draft.partners.includes(twin));
  const twinClasses = [...new Set(twins.flatMap((twin) => classIdsOf(twin, data.classes)))]
    .filter((id) => attends(draft.course, id))
    .map((id) => findById(data.classes, id)!);
  const subject = subjectText(t, data, draft.course);
  const twinRemark =
    twins.length > 0
      ? t('course.twins', { count: twinClasses.length, names: namesOf(twinClasses), subject })
      : undefined;

  const ask = async (course: Agreed): Promise<Agreed | null> => {
    const losers = opened?.isCommon ? data.classes.filter(({ id }) => !attends(course, id)) : [];
    if (losers.length > 0) {
      const title = t('course.takeAway', { count: losers.length, subject });
      const question = { title, message: namesOf(losers), action: t('course.take'), destructive: true };
      if (!(await confirm(question))) return null;
    }
    if (!twinRemark) return course;
    const answer = await choose({
      title: t('course.twinsTitle', { subject }),
      message: twinRemark,
      action: t('course.replace'),
      alternative: t('course.keepBoth'),
    });
    return answer && { ...course, replacesTwins: answer === 'action' };
  };

  const save = async ({ replacesTwins, ...checked }: Agreed): Promise<Saved> => {
    const naming = startNaming(data, records.newId);
    const subjectId = naming.subjectId({ id: checked.subjectId, name: typed.subjectName });
    const teacherId = checked.teacherId && naming.teacherId({ id: checked.teacherId, name: typed.teacherName });
    const course = { ...checked, subjectId, teacherId };
    await records.saveMany([
      ...naming.added,
      { type: 'requirement', record: course, from: opened },
      ...partnerChanges(typed, course, draft.partners),
      ...(replacesTwins ? replaceTwins(data, course, twins) : []),
    ]);
    return { id: course.id, name: checked.subjectId === NEW_RECORD ? typed.subjectName.trim() : subject };
  };

  const startAnother = (): void => {
    // A name that was begun during the save needs its field.
    const subjectId = form.getValues('subjectName') === typed.subjectName ? undefined : NEW_RECORD;
    form.reset(blankCourse(state.getState().open!.data, { ...preset, subjectId }, records.newId));
  };

  return { fields: { typed, draft, onChange, faultAt }, twinRemark, sheet: { form, ask, save, startAnother } };
};
