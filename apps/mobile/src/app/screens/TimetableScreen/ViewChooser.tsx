import { type HolderType, type Lesson, type Trouble, troubleByView } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SearchList } from '../../components/SearchList';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { Words } from '../../components/Words';
import { useRecords, useSchoolData } from '../../stores';
import type { Viewing } from './useView';

const TYPES: HolderType[] = ['class', 'teacher', 'room'];

const searchTextOf = (record: { name: string; shortCode?: string }): string =>
  `${record.name} ${record.shortCode ?? ''}`;

const troubleText = (t: TFunction, { conflicts, emptySlots }: Trouble = { conflicts: 0, emptySlots: 0 }): string =>
  [
    conflicts > 0 && t('timetable.conflicts', { count: conflicts }),
    emptySlots > 0 && t('timetable.emptySlots', { count: emptySlots }),
  ]
    .filter(Boolean)
    .join(', ');

type Props = Viewing & { lessons: readonly Lesson[] };

const Chooser = ({ type, view, show, lessons }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const records = useRecords(type);
  const [isChoosing, setChoosing] = useState(false);
  const troubles = useMemo(() => troubleByView(data, lessons, type), [data, lessons, type]);
  const place = records.findIndex(({ id }) => id === view?.id);
  const current = records[place];
  const trouble = current && troubleText(t, troubles.get(current.id));
  const step = (by: number): void => show({ type, id: records[(place + by + records.length) % records.length]!.id });

  return (
    <>
      <UnderlinedTabs
        tabs={TYPES.map((value) => ({ value, label: t(`timetable.tabs.${value}`) }))}
        value={type}
        onChange={(next) => show({ type: next })}
      />
      {current && (
        <View style={styles.row}>
          <IconButton
            icon="back"
            label={t('timetable.previous')}
            disabled={records.length < 2}
            onPress={() => step(-1)}
          />
          <Tappable
            aria-label={[t(`timetable.chosen.${type}`, { name: current.name }), trouble].filter(Boolean).join(', ')}
            onPress={() => setChoosing(true)}
            style={styles.choice}
          >
            <View style={styles.name}>
              <Words bold centered numberOfLines={trouble ? 1 : 2} style={styles.shrinks}>
                {current.name}
              </Words>
              <Icon name="down" size={16} tone="muted" />
            </View>
            {!!trouble && (
              <Words size="hint" tone="danger" numberOfLines={1}>
                {trouble}
              </Words>
            )}
          </Tappable>
          <IconButton
            icon="forward"
            label={t('timetable.next')}
            disabled={records.length < 2}
            onPress={() => step(1)}
          />
        </View>
      )}
      {isChoosing && (
        <Sheet title={t(`timetable.choose.${type}`)} layout="tall" onClose={() => setChoosing(false)}>
          <SearchList
            items={records}
            textOf={searchTextOf}
            renderRow={({ id, name }) => (
              <ListRow
                title={name}
                value={troubleText(t, troubles.get(id))}
                valueTone="danger"
                selected={id === view?.id}
                onPress={() => {
                  setChoosing(false);
                  show({ type, id });
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
};

export const ViewChooser = memo(Chooser);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 8 },
  choice: { flex: 1, alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
