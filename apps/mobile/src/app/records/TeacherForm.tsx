import {
  cachedByIdentity,
  defaultMaximum,
  lookAlikeKey,
  shortCodeAmong,
  type Teacher,
  teacherSchema,
} from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldRow } from '../forms/FieldRow';
import { Fold } from '../forms/Fold';
import { FormNumber, FormText } from '../forms/FormFields';
import { useSchoolData } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { NamedSheet } from './NamedSheet';
import type { RecordFormProps } from './RecordSheet';
import { limitsLine, readLimit, TEACHER_LIMITS, type TeacherLimit } from './teacherLimits';
import { useNamedForm } from './useNamedForm';

type Typed = Record<'name' | 'shortCode' | TeacherLimit, string>;

const codeKeyOf = cachedByIdentity(({ shortCode }: Teacher) => lookAlikeKey(shortCode));

export const TeacherForm = ({ record, ...handlers }: RecordFormProps<Teacher>): ReactElement => {
  const { t } = useTranslation();
  const { school, teachers } = useSchoolData();
  const [opened] = useState(record);
  const others = teachers.filter(({ id }) => id !== record?.id);
  const takenCodes = others.map(codeKeyOf);
  const codeFor = (name: string): string => shortCodeAmong(name, new Set(takenCodes));
  const sheet = useNamedForm<Typed, Teacher>({
    type: 'teacher',
    schema: teacherSchema,
    record,
    typed: {
      name: record?.name ?? '',
      shortCode: record?.shortCode ?? '',
      maxWeeklyHours: String(record?.maxWeeklyHours ?? defaultMaximum(school)),
      maxDailyHours: String(record?.maxDailyHours ?? ''),
      maxDays: String(record?.maxDays ?? ''),
    },
    read: (typed) => ({
      name: typed.name,
      // With no name either, only the name is at fault.
      shortCode: lookAlikeKey(typed.shortCode) ? typed.shortCode : codeFor(typed.name) || '?',
      ...Object.fromEntries(TEACHER_LIMITS.map((limit) => [limit, readLimit(limit, typed[limit])])),
      unavailable: opened?.unavailable,
    }),
    findMore: ({ shortCode }) => {
      const holder = shortCode === opened?.shortCode ? undefined : others[takenCodes.indexOf(lookAlikeKey(shortCode))];
      return { shortCode: holder && t('records.codeTaken', { name: holder.name }) };
    },
    typedAfter: (typed) => ({ ...typed, name: '', shortCode: '', maxDailyHours: '', maxDays: '' }),
  });
  const { control } = sheet.form;
  const { errors } = useFormState({ control });
  const [name, maxDailyHours, maxDays] = useWatch({ control, name: ['name', 'maxDailyHours', 'maxDays'] });

  return (
    <NamedSheet {...sheet} {...handlers} nameField={{ autoCapitalize: 'words' }}>
      {(submit) => (
        <>
          <FieldRow>
            <FormText
              control={control}
              name="shortCode"
              label={t('records.shortCode')}
              hint={t('records.shortCodeHint')}
              placeholder={codeFor(name)}
              autoCapitalize="characters"
            />
            <FormNumber
              control={control}
              name="maxWeeklyHours"
              label={t('records.maxWeeklyHours')}
              hint={t('records.aWeek')}
              onSubmitEditing={submit}
            />
          </FieldRow>
          <Fold
            title={t('records.more')}
            summary={limitsLine(t, {
              maxDailyHours: readLimit('maxDailyHours', maxDailyHours),
              maxDays: readLimit('maxDays', maxDays),
            })}
            needsAttention={!!(errors.maxDailyHours ?? errors.maxDays)}
          >
            <FieldRow>
              <FormNumber
                control={control}
                name="maxDailyHours"
                label={t('teacher.maxDailyHours')}
                hint={t('records.optional')}
              />
              <FormNumber
                control={control}
                name="maxDays"
                label={t('teacher.maxDays')}
                hint={t('teacher.maxDaysHint')}
              />
            </FieldRow>
          </Fold>
        </>
      )}
    </NamedSheet>
  );
};
