import { type Room, roomSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../forms/FieldRow';
import { FormNumber, FormText } from '../forms/FormFields';
import { readOptionalText, readWholeNumber } from '../forms/typedValues';
import { RecordSheet } from './RecordSheet';
import { RoomTypeHints } from './RoomTypeHints';
import { type RecordFormProps, useNamedForm } from './useNamedForm';

type Typed = { name: string; capacity: string; roomType: string };

const typedOf = (room?: Room): Typed => ({
  name: room?.name ?? '',
  capacity: String(room?.capacity ?? ''),
  roomType: room?.roomType ?? '',
});

export const RoomForm = ({ record, onClose }: RecordFormProps<Room>): ReactElement => {
  const { t } = useTranslation();
  const sheet = useNamedForm<Typed, Room>({
    type: 'room',
    schema: roomSchema,
    record,
    typed: typedOf(record),
    read: ({ name, capacity, roomType }) => ({
      name,
      capacity: readWholeNumber(capacity),
      roomType: readOptionalText(roomType),
    }),
    typedAfter: () => typedOf(),
  });
  const { control, setValue } = sheet.form;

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
          <FieldRow>
            <FormText
              control={control}
              name="roomType"
              label={t('records.roomType')}
              hint={t('records.roomTypeHint')}
            />
            <FormNumber control={control} name="capacity" label={t('records.seats')} hint={t('records.optional')} />
          </FieldRow>
          <RoomTypeHints onChoose={(type) => setValue('roomType', type, { shouldDirty: true })} />
        </>
      )}
    </RecordSheet>
  );
};
