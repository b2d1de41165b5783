import type { Requirement } from '@school-timetable/timetable';
import { Fragment, type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { CheckRow } from '../../components/CheckRow';
import { RemarkLine } from '../../components/ListRow';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { FieldRow } from '../../forms/FieldRow';
import { useSchoolData } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { classesText, subjectText } from '../courseTexts';
import { findById } from '../findById';
import { choicesOf, PickOrName } from '../PickOrName';
import { type RecordFormProps, RecordSheet } from '../RecordSheet';
import { roomsFor } from '../roomTypes';
import { teacherLoad } from '../workload';
import { type CourseFieldsProps, NOBODY, type Preset } from './courseDraft';
import { ClassesField, MoreOptions } from './MoreOptions';
import { useCourseForm } from './useCourseForm';

export type { Preset };

const RoomField = ({ typed, draft, onChange }: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const { subjects, rooms } = useSchoolData();
  const subject = findById(subjects, draft.course.subjectId);
  const roomType = subject?.requiresRoomType;
  const fitting = roomsFor(subject, rooms);
  const misfit = findById(fitting, typed.roomId) ? undefined : findById(rooms, typed.roomId);
  return (
    <PickerField
      searches
      label={t('curriculum.room')}
      hint={misfit && t('curriculum.wrongRoom', { roomType })}
      choices={[
        { value: '', label: roomType ? t('curriculum.anyRoom', { roomType }) : t('curriculum.noRoom') },
        ...choicesOf(misfit ? [misfit, ...fitting] : fitting),
      ]}
      value={typed.roomId}
      onChange={(roomId) => onChange({ roomId })}
    />
  );
};

type Props = RecordFormProps<Requirement> & { preset?: Preset };

export const CourseForm = ({ record, preset = {}, ...handlers }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { fields, twinRemark, sheet } = useCourseForm(record, preset);
  const { typed, draft, onChange, faultAt } = fields;
  const subjectName = useRef<TextInput>(null);
  const teacher = findById(data.teachers, draft.teacherId);
  // Within one class's curriculum, the classes go without saying.
  const showsClasses = !preset.classId || !!record?.isCommon;

  return (
    <RecordSheet
      type="requirement"
      existing={record && { id: record.id, name: subjectText(t, data, record) }}
      place={preset.subjectId && !showsClasses ? classesText(t, data, draft.course) : undefined}
      focusFirst={() => subjectName.current?.focus()}
      {...sheet}
      {...handlers}
    >
      {(submit) => (
        <Fragment key={typed.id}>
          <PickOrName
            type="subject"
            label={t('curriculum.subject')}
            value={{ id: typed.subjectId, name: typed.subjectName }}
            onChange={({ id, name }) => onChange({ subjectId: id, subjectName: name })}
            pickFault={faultAt('subjectId')}
            nameFault={faultAt('subjectName')}
            nameRef={subjectName}
          />
          <PickOrName
            type="teacher"
            label={t('curriculum.teacher')}
            hint={teacher && t('curriculum.teacherLoad', teacherLoad(data, teacher.id))}
            firstChoices={[{ value: NOBODY, label: t('course.noTeacher') }]}
            value={{ id: draft.teacherId, name: typed.teacherName }}
            onChange={({ id, name }) => onChange({ teacherId: id, teacherName: name })}
            pickFault={faultAt('teacherId')}
            nameFault={faultAt('teacherName')}
          />
          <FieldRow>
            <TextField
              label={t('curriculum.weeklyHours')}
              inputMode="numeric"
              selectTextOnFocus
              value={typed.weeklyHours}
              placeholder={String(draft.usualHours)}
              hint={draft.partners.length > 0 && !draft.isJoining ? t('course.hoursShared') : undefined}
              onChangeText={(weeklyHours) => onChange({ weeklyHours })}
              onSubmitEditing={submit}
              error={faultAt('weeklyHours')}
            />
            {data.rooms.length > 0 && <RoomField {...fields} />}
          </FieldRow>
          <CheckRow
            label={t('curriculum.common')}
            hint={t('curriculum.commonHint')}
            checked={typed.isCommon}
            onChange={(isCommon) => onChange({ isCommon })}
          />
          {showsClasses && !typed.isCommon && <ClassesField {...fields} />}
          {twinRemark && <RemarkLine tone="warning" text={twinRemark} />}
          <MoreOptions {...fields} asksClasses={!showsClasses && !typed.isCommon} />
        </Fragment>
      )}
    </RecordSheet>
  );
};
