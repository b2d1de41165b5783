import { type Cell, type Room, roomSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RemarkLine } from '../components/ListRow';
import { FieldRow } from '../forms/FieldRow';
import { FormNumber, FormText } from '../forms/FormFields';
import { readWholeNumber } from '../forms/typedValues';
import { useSchoolData } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { AvailabilityFold } from './AvailabilityGrid';
import { namesOf } from './detailLine';
import { NamedSheet } from './NamedSheet';
import type { RecordFormProps } from './RecordSheet';
import { RoomTypeHints } from './RoomTypeHints';
import { readRoomType, roomsFor, subjectsRelyingOn } from './roomTypes';
import { useNamedForm } from './useNamedForm';

type Typed = { name: string; capacity: string; roomType: string; unavailable: Cell[] };

const typedOf = (room?: Room): Typed => ({
  name: room?.name ?? '',
  capacity: String(room?.capacity ?? ''),
  roomType: room?.roomType ?? '',
  unavailable: room?.unavailable ?? [],
});

export const RoomForm = ({ record, ...handlers }: RecordFormProps<Room>): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const sheet = useNamedForm<Typed, Room>({
    type: 'room',
    schema: roomSchema,
    record,
    typed: typedOf(record),
    read: ({ capacity, roomType, ...rest }) => ({
      ...rest,
      capacity: readWholeNumber(capacity),
      roomType: readRoomType(roomType, data),
    }),
    typedAfter: () => typedOf(),
  });
  const { control, setValue } = sheet.form;
  const { value: unavailable, onChange: setUnavailable } = useController({ control, name: 'unavailable' }).field;
  const roomType = readRoomType(useWatch({ control, name: 'roomType' }), data);
  const stranded = record
    ? subjectsRelyingOn(record, data).filter((subject) => roomsFor(subject, [{ ...record, roomType }]).length === 0)
    : [];

  return (
    <NamedSheet {...sheet} {...handlers}>
      <FieldRow>
        <FormText control={control} name="roomType" label={t('records.roomType')} hint={t('records.roomTypeHint')} />
        <FormNumber control={control} name="capacity" label={t('records.seats')} hint={t('records.optional')} />
      </FieldRow>
      <RoomTypeHints onChoose={(type) => setValue('roomType', type, { shouldDirty: true })} />
      {stranded.length > 0 && (
        <RemarkLine
          tone="warning"
          text={t('records.lastOfType', { roomType: record?.roomType, names: namesOf(stranded) })}
        />
      )}
      <AvailabilityFold
        title={t('records.roomAway')}
        hint={t('records.roomAwayHint')}
        unavailable={unavailable}
        onChange={setUnavailable}
      />
    </NamedSheet>
  );
};
