import { groupTogether, type Requirement, type SchoolData } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { attends } from '../../../usecases/records/courses';
import { type Choice, PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { useRecords, useSchoolData } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { classesText, setText } from '../courseTexts';
import { detailLine } from '../detailLine';
import type { CourseFieldsProps } from './courseDraft';

/** Worded only when it is shown or searched, since a large school has thousands. */
const choiceOf = (t: TFunction, data: SchoolData, set: Requirement[]): Choice => ({
  value: set[0]!.id,
  get label() {
    return detailLine(setText(t, data, set), classesText(t, data, set[0]!));
  },
});

export const TogetherFields = ({ typed, draft, onChange, faultAt }: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { id, classIds } = typed;
  // Those of its own classes come first, and the newest is the likeliest.
  const sets = groupTogether(useRecords('requirement').filter((other) => other.id !== id)).reverse();
  const isNear = (set: Requirement[]): boolean =>
    set.some((other) => classIds.some((classId) => attends(other, classId)));
  const choices = [...sets.filter(isNear), ...sets.filter((set) => !isNear(set))].map((set) => choiceOf(t, data, set));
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
