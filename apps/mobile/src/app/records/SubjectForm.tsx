import { nextColor, type Subject, subjectSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../forms/FormFields';
import { readOptionalText } from '../forms/typedValues';
import { useRecords } from '../stores';
import { ColorChoice } from './ColorChoice';
import { RecordSheet } from './RecordSheet';
import { RoomTypeHints } from './RoomTypeHints';
import { type RecordFormProps, useNamedForm } from './useNamedForm';

type Typed = { name: string; color: string; requiresRoomType: string };

export const SubjectForm = ({ record, onClose }: RecordFormProps<Subject>): ReactElement => {
  const { t } = useTranslation();
  const subjects = useRecords('subject');
  const sheet = useNamedForm<Typed, Subject>({
    type: 'subject',
    schema: subjectSchema,
    record,
    typed: {
      name: record?.name ?? '',
      color: record?.color ?? nextColor(subjects),
      requiresRoomType: record?.requiresRoomType ?? '',
    },
    read: (typed) => ({ ...typed, requiresRoomType: readOptionalText(typed.requiresRoomType) }),
    typedAfter: (saved) => ({ name: '', color: nextColor([...subjects, saved]), requiresRoomType: '' }),
  });
  const { control, setValue } = sheet.form;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;

  return (
    <RecordSheet {...sheet} onClose={onClose}>
      {(submit) => (
        <>
          <FormText
            control={control}
            name="name"
            label={t('records.name')}
            autoFocus={!record}
            onSubmitEditing={submit}
          />
          <FormText
            control={control}
            name="requiresRoomType"
            label={t('records.requiresRoomType')}
            hint={t('records.roomTypeHint')}
          />
          <RoomTypeHints onChoose={(type) => setValue('requiresRoomType', type, { shouldDirty: true })} />
          <ColorChoice value={color} original={record?.color} onChange={setColor} />
        </>
      )}
    </RecordSheet>
  );
};
