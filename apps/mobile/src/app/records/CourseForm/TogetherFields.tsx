import { groupTogether, type Requirement } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { attends } from '../../../usecases/records/courses';
import { type Choice, PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { useRecords, useSchoolData } from '../../stores';
import { classesText, setText } from '../courseTexts';
import { detailLine } from '../detailLine';
import type { CourseFieldsProps } from './courseDraft';

export const TogetherFields = ({ typed, draft, onChange, faultAt }: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { id, classIds } = typed;
  // Those of its own classes come first, and the newest is the likeliest.
  const sets = groupTogether(useRecords('requirement').filter((other) => other.id !== id)).reverse();
  const isNear = (set: Requirement[]): boolean =>
    set.some((other) => classIds.some((classId) => attends(other, classId)));
  const choiceOf = (set: Requirement[]): Choice => ({
    value: set[0]!.id,
    label: detailLine(setText(t, data, set), classesText(t, data, set[0]!)),
  });
  const choices = [...sets.filter(isNear), ...sets.filter((set) => !isNear(set))].map(choiceOf);
  return (
    <>
      <PickerField
        searches
        label={t('course.together')}
        hint={t(draft.partners.length > 0 ? 'course.togetherShares' : 'course.togetherHint')}
        choices={[{ value: '', label: t('course.alone') }, ...choices]}
        value={draft.partners.length > 0 ? typed.partnerId : ''}
        onChange={(partnerId) => onChange({ partnerId })}
        error={faultAt('partnerId')}
      />
      <TextField
        label={t('course.group')}
        hint={t('course.groupHint')}
        value={typed.group}
        onChangeText={(group) => onChange({ group })}
        error={faultAt('group')}
      />
    </>
  );
};
