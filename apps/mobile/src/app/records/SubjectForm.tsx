import { type Cell, nextColor, type Subject, subjectSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Fold } from '../forms/Fold';
import { FormCheck, FormText } from '../forms/FormFields';
import { useSchoolData } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { AvailabilityFold } from './AvailabilityGrid';
import { ColorChoice } from './ColorChoice';
import { detailLine } from './detailLine';
import { NamedSheet } from './NamedSheet';
import type { RecordFormProps } from './RecordSheet';
import { RoomTypeHints } from './RoomTypeHints';
import { readRoomType } from './roomTypes';
import { useNamedForm } from './useNamedForm';

type Typed = { name: string; color: string; requiresRoomType: string; prefersMorning: boolean; unavailable: Cell[] };

const typedOf = (subject: Partial<Subject> & Pick<Subject, 'color'>): Typed => ({
  name: subject.name ?? '',
  color: subject.color,
  requiresRoomType: subject.requiresRoomType ?? '',
  prefersMorning: subject.prefersMorning ?? false,
  unavailable: subject.unavailable ?? [],
});

export const SubjectForm = ({ record, ...handlers }: RecordFormProps<Subject>): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { subjects } = data;
  const sheet = useNamedForm<Typed, Subject>({
    type: 'subject',
    schema: subjectSchema,
    record,
    typed: typedOf(record ?? { color: nextColor(subjects) }),
    read: (typed) => ({ ...typed, requiresRoomType: readRoomType(typed.requiresRoomType, data) }),
    typedAfter: (_, saved) => typedOf({ color: nextColor([...subjects, saved]) }),
  });
  const { control, setValue } = sheet.form;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { value: unavailable, onChange: setUnavailable } = useController({ control, name: 'unavailable' }).field;
  const prefersMorning = useWatch({ control, name: 'prefersMorning' });

  return (
    <NamedSheet {...sheet} {...handlers}>
      <FormText
        control={control}
        name="requiresRoomType"
        label={t('records.requiresRoomType')}
        hint={t('records.roomTypeHint')}
      />
      <RoomTypeHints onChoose={(type) => setValue('requiresRoomType', type, { shouldDirty: true })} />
      <ColorChoice value={color} original={record?.color} onChange={setColor} />
      <Fold
        title={t('records.more')}
        summary={detailLine(
          prefersMorning && t('records.prefersMorning'),
          unavailable.length > 0 && t('records.avoid'),
        )}
      >
        <FormCheck
          control={control}
          name="prefersMorning"
          label={t('records.prefersMorning')}
          hint={t('records.prefersMorningHint')}
        />
        <AvailabilityFold
          title={t('records.avoid')}
          hint={t('records.subjectAwayHint')}
          unavailable={unavailable}
          onChange={setUnavailable}
        />
      </Fold>
    </NamedSheet>
  );
};
