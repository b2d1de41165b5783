import type { Change, Outcome } from '@school-timetable/exchange';
import { lengthsOf, type RecordType, type Requirement } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import type { Exchange } from '../../../repositories/files';
import { ListRow } from '../../components/ListRow';
import { SearchList } from '../../components/SearchList';
import { Sheet } from '../../components/Sheet';
import { lostFields } from '../../translations/en';
import { useTranslation } from '../../translations/useTranslation';

type Props = { exchange: Exchange; outcome: Outcome; type: RecordType; onClose: () => void };

type Named = { id: string; name: string };
type Item = { id: string } & Change<Named | Requirement>;

const isWorded = (field: string): field is keyof typeof lostFields => field in lostFields;

/** Each record of a type that the import changes or adds. */
export const ChangesSheet = ({ exchange, outcome, type, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { data } = outcome.result;
  const courseName = exchange.createCourseNames(data);
  const all = outcome.changes[type].map((change): Item => ({ id: change.after.id, ...change }));
  const items = [...all.filter(({ before }) => before), ...all.filter(({ before }) => !before)];

  const nameOf = ({ after }: Item): string => ('name' in after ? after.name : courseName(after));
  const hoursOf = (record: Item['before']): string | undefined =>
    record && 'weeklyHours' in record ? t('common.hours', { count: record.weeklyHours }) : undefined;
  const detailOf = ({ before, after }: Item): string => {
    if (before) {
      const fields = exchange.changedFields(before, after).map(String).filter(isWorded);
      return t('importing.changedFields', { fields: fields.map((field) => t(`lostFields.${field}`)).join(', ') });
    }
    if ('name' in after) return '';
    const room = data.rooms.find(({ id }) => id === after.roomId)?.name;
    return [
      after.longLessons?.length && lengthsOf(after).join('+'),
      room,
      after.togetherId && t('importing.runsTogether'),
    ]
      .filter(Boolean)
      .join(' · ');
  };
  const row = (item: Item): ReactElement => (
    <ListRow
      icon={item.before ? 'edit' : 'add'}
      title={nameOf(item)}
      detail={detailOf(item)}
      value={[...new Set([hoursOf(item.before), hoursOf(item.after)])].filter(Boolean).join(' → ')}
    />
  );
  return (
    <Sheet title={t(`importing.types.${type}`)} layout="tall" onClose={onClose}>
      <SearchList items={items} textOf={nameOf} renderRow={row} />
    </Sheet>
  );
};
