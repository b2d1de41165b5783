import type { ColumnRole, Layout, Sheet as Table } from '@school-timetable/exchange';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Exchange } from '../../../repositories/files';
import { LongList } from '../../components/LongList';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';

type Props = {
  exchange: Exchange;
  sheets: Table[];
  layout: Layout | undefined;
  onSave: (layout: Layout) => void;
  onClose: () => void;
};

const LEFT_OUT = 'none';
const HEADING_ROWS_OFFERED = 30;

/** Corrects which sheet is read, where its headings are, and what each column holds. */
export const ColumnsSheet = ({ exchange, sheets, layout, onSave, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const [opened] = useState(() => layout ?? exchange.guessLayout(sheets));
  const [draft, setDraft] = useState(opened);
  const roles = ([LEFT_OUT, ...exchange.COLUMN_ROLES] as const).map((value) => ({
    value,
    label: t(`importing.roles.${value}`),
  }));
  const rows = sheets[draft.sheet]!.rows.slice(0, HEADING_ROWS_OFFERED).map(({ number }, place) => ({
    value: String(place),
    label: t('importing.row', { number }),
  }));
  const setRole = (column: number, value: string): void => {
    const role = value === LEFT_OUT ? null : (value as ColumnRole);
    setDraft({ ...draft, roles: draft.roles.map((each, place) => (place === column ? role : each)) });
  };

  const header = (
    <>
      {sheets.length > 1 && (
        <PickerField
          label={t('importing.sheet')}
          choices={sheets.map(({ name }, place) => ({ value: String(place), label: name ?? '' }))}
          value={String(draft.sheet)}
          onChange={(value) => setDraft(exchange.layoutOfSheet(sheets, Number(value)))}
          style={styles.field}
        />
      )}
      <PickerField
        label={t('importing.headings')}
        choices={[{ value: '-1', label: t('importing.noHeadings') }, ...rows]}
        value={String(draft.headingRow)}
        onChange={(value) => setDraft({ ...draft, headingRow: Number(value) })}
        style={styles.field}
      />
    </>
  );
  return (
    <Sheet
      title={t('importing.columns')}
      layout="tall"
      hasChanges={draft !== opened}
      onClose={onClose}
      onSave={() => {
        onSave(draft);
        onClose();
      }}
    >
      <LongList
        items={exchange.describeColumns(sheets, draft)}
        keyOf={({ letters }) => letters}
        header={header}
        renderRow={({ letters, heading, example }, index) => (
          <PickerField
            key={letters}
            label={[t('importing.column', { letters }), heading].filter(Boolean).join(' · ')}
            hint={example ? t('importing.example', { example }) : undefined}
            choices={roles}
            value={draft.roles[index] ?? LEFT_OUT}
            onChange={(value) => setRole(index, value)}
            style={styles.field}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ field: { marginHorizontal: MARGIN, marginTop: 18 } });
