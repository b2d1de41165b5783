import { type ComponentType, type ReactElement, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { NothingYet } from '../../components/NothingYet';
import { SearchList } from '../../components/SearchList';
import { type NamedType, NEW_RECORD } from '../../navigation/routes';
import type { RecordFormProps, Saved } from '../../records/RecordSheet';
import { useKeptForForm } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import type { RowProps } from './RecordRows';

export type ListControls = { form: string | undefined; setForm: (form: string | undefined) => void; onAdd: () => void };

type Props<Shape> = ListControls & {
  type: NamedType;
  records: readonly Shape[];
  Row: ComponentType<RowProps<Shape>>;
  Form: ComponentType<RecordFormProps<Shape>>;
};

/** The top bar, the tabs, the search and the tools. */
const BARS_HEIGHT = 190;
const SEARCHED_FIELDS = ['name', 'level', 'shortCode', 'roomType', 'requiresRoomType'];

const textOf = (record: Record<string, unknown>): string =>
  SEARCHED_FIELDS.map((field) => record[field] ?? '').join(' ');

export const RecordList = <Shape extends { id: string }>(props: Props<Shape>): ReactElement => {
  const { type, records, Row, Form, form, setForm, onAdd } = props;
  const { t } = useTranslation();
  const [saved, setSaved] = useState<Saved>();
  const edited = useKeptForForm(
    records.find(({ id }) => id === form),
    form,
  );
  return (
    <>
      <SearchList
        items={records}
        textOf={textOf}
        renderRow={(record) => <Row record={record} onEdit={setForm} />}
        takenHeight={BARS_HEIGHT}
        revealed={saved}
        whenEmpty={
          <NothingYet icon={type} title={t(`records.${type}.none`)} hint={t(`records.${type}.noneHint`)}>
            <ActionButton kind="main" label={t(`records.${type}.addFirst`)} onPress={onAdd} />
          </NothingYet>
        }
      />
      {(edited || form === NEW_RECORD) && (
        <Form key={form} record={edited} onSaved={setSaved} onClose={() => setForm(undefined)} />
      )}
    </>
  );
};
