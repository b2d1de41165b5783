import { lengthsOf } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { FieldRow } from '../../forms/FieldRow';
import { Fold } from '../../forms/Fold';
import { useSchoolData } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { AvailabilityFold } from '../AvailabilityGrid';
import { classesText, setText } from '../courseTexts';
import { detailLine, namesOf } from '../detailLine';
import { RecordChips } from '../RecordChips';
import { doubles, splitText } from '../splits';
import { type CourseFieldsProps, OWN_SPLIT } from './courseDraft';
import { SetTimesGrid } from './SetTimesGrid';
import { TogetherFields } from './TogetherFields';

export const ClassesField = ({ typed, onChange, faultAt }: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <RecordChips
      label={t('course.classes')}
      hint={typed.classIds.length === 0 ? t('course.noClassHint') : undefined}
      records={useSchoolData().classes}
      chosen={typed.classIds}
      onChange={(classIds) => onChange({ classIds })}
      error={faultAt('classIds')}
    />
  );
};

const SplitFields = ({
  typed,
  draft: { course, hours, split },
  onChange,
  faultAt,
}: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const usual = Array.from({ length: Math.floor(hours / 2) + 1 }, (_, count) => ({
    value: String(count),
    label: splitText({ weeklyHours: hours, longLessons: doubles(count) }),
  }));
  return (
    <FieldRow>
      <PickerField
        label={t('course.split')}
        hint={t('course.splitHint')}
        choices={[...usual, { value: OWN_SPLIT, label: t('course.ownSplit') }]}
        value={split}
        onChange={(chosen) => onChange({ split: chosen })}
        error={faultAt('split')}
      />
      {split === OWN_SPLIT && (
        <TextField
          label={t('course.lengths')}
          hint={t('course.lengthsHint')}
          keyboardType="numbers-and-punctuation"
          value={typed.split === OWN_SPLIT ? typed.ownSplit : lengthsOf({ ...course, weeklyHours: hours }).join('+')}
          onChangeText={(ownSplit) => onChange({ split: OWN_SPLIT, ownSplit })}
          error={faultAt('ownSplit')}
        />
      )}
    </FieldRow>
  );
};

const FOLDED_FIELDS = ['split', 'ownSplit', 'partnerId', 'group', 'fixed'];

export const MoreOptions = (props: CourseFieldsProps & { asksClasses: boolean }): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { typed, draft, onChange, faultAt, asksClasses } = props;
  const { course, hours, fixed, partners } = draft;
  const coTeachers = namesOf(data.teachers.filter(({ id }) => typed.coTeacherIds.includes(id)));
  const together = partners.length > 0 && t('course.alongside', { names: setText(t, data, partners) });
  const setTimes = fixed.length > 0 && t('course.setTimeCount', { count: fixed.length });
  const summary = detailLine(
    !!course.longLessons?.length && splitText({ ...course, weeklyHours: hours }),
    asksClasses && typed.classIds.length !== 1 && classesText(t, data, course),
    coTeachers,
    together || typed.group,
    setTimes,
    typed.unavailable.length > 0 && t('records.avoid'),
  );
  return (
    <Fold title={t('records.more')} summary={summary} needsAttention={FOLDED_FIELDS.some(faultAt)}>
      <SplitFields {...props} />
      <View>
        {asksClasses && (
          <Fold title={t('course.otherClasses')} summary={classesText(t, data, course)}>
            <ClassesField {...props} />
          </Fold>
        )}
        <Fold title={t('course.otherTeachers')} summary={coTeachers}>
          <RecordChips
            label={t('course.coTeachers')}
            records={data.teachers.filter(({ id }) => id !== draft.teacherId)}
            chosen={typed.coTeacherIds}
            onChange={(coTeacherIds) => onChange({ coTeacherIds })}
          />
        </Fold>
        <Fold
          title={t('course.options')}
          summary={together || typed.group}
          needsAttention={!!(faultAt('partnerId') ?? faultAt('group'))}
        >
          <TogetherFields {...props} />
        </Fold>
        <Fold title={t('course.setTimes')} summary={setTimes || undefined} needsAttention={!!faultAt('fixed')}>
          <SetTimesGrid {...props} />
        </Fold>
        <AvailabilityFold
          title={t('records.avoid')}
          hint={t('course.avoidHint')}
          unavailable={typed.unavailable}
          onChange={(unavailable) => onChange({ unavailable })}
        />
      </View>
    </Fold>
  );
};
