import { type HolderType, LIST_OF, type SchoolData } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { CheckRow } from '../../components/CheckRow';
import { PickerField } from '../../components/PickerField';
import { SearchList } from '../../components/SearchList';
import { Sheet } from '../../components/Sheet';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import type { Holder } from './useBatches';

type Props = { data: SchoolData; type: HolderType; ids: readonly string[]; onChange: (ids: readonly string[]) => void };

const ALL = 'all';
const SEVERAL = 'several';

const nameOf = ({ name }: Holder): string => name;

const SeveralSheet = ({ data, type, ids, onChange, onClose }: Props & { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState(ids);
  const save = (): void => {
    onChange(ticked);
    onClose();
  };
  return (
    <Sheet title={t(`records.${type}.all`)} layout="tall" saveLabel={t('pdf.done')} onSave={save} onClose={onClose}>
      <SearchList<Holder>
        items={data[LIST_OF[type]]}
        textOf={nameOf}
        renderRow={({ id, name }) => (
          <View style={styles.row}>
            <CheckRow
              label={name}
              checked={ticked.includes(id)}
              onChange={(checked) => setTicked((now) => (checked ? [...now, id] : now.filter((other) => other !== id)))}
            />
          </View>
        )}
      />
    </Sheet>
  );
};

/** All, one or several of the classes, teachers or rooms. */
export const ScopeField = (props: Props): ReactElement => {
  const { data, type, ids, onChange } = props;
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const holders: readonly Holder[] = data[LIST_OF[type]];
  const chosen = holders.filter(({ id }) => ids.includes(id));
  const choices = [
    { value: ALL, label: t(`pdf.all.${type}`) },
    ...(chosen.length > 1 ? [{ value: SEVERAL, label: t(`pdf.some.${type}`, { count: chosen.length }) }] : []),
    ...holders.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View style={styles.scope}>
      <PickerField
        label={t('pdf.scope')}
        searches
        choices={choices}
        value={chosen.length > 1 ? SEVERAL : (chosen[0]?.id ?? ALL)}
        onChange={(value) => value !== SEVERAL && onChange(value === ALL ? [] : [value])}
        style={styles.picker}
      />
      {holders.length > 2 && <ActionButton label={t('pdf.several')} onPress={() => setIsChoosing(true)} />}
      {isChoosing && <SeveralSheet {...props} onClose={() => setIsChoosing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  scope: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  picker: { flex: 1 },
  row: { paddingHorizontal: MARGIN },
});
