import { type ReactElement, useState } from 'react';

import { Labelled, type LabelProps } from '../components/Labelled';
import { SearchField } from '../components/SearchField';
import { useSearch } from '../components/useSearch';
import { Words } from '../components/Words';
import { Chips } from '../forms/Chips';
import { useTranslation } from '../translations/useTranslation';

type Named = { id: string; name: string };
type Props = LabelProps & { records: readonly Named[]; chosen: readonly string[]; onChange: (ids: string[]) => void };

const MOST_SHOWN = 20;

const nameOf = ({ name }: Named): string => name;

/** Any number of classes or teachers. Out of many, it shows the chosen ones and the first that a search finds. */
export const RecordChips = ({ records, chosen, onChange, ...label }: Props): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = useSearch(records, nameOf, typed);
  const shown = new Set([...chosen, ...found.slice(0, MOST_SHOWN).map(({ id }) => id)]);
  const hidden = found.filter(({ id }) => !shown.has(id)).length;
  return (
    <Labelled {...label}>
      {records.length > MOST_SHOWN && <SearchField typed={typed} onType={setTyped} />}
      <Chips
        label={label.label}
        chips={records.filter(({ id }) => shown.has(id)).map(({ id, name }) => ({ value: id, label: name }))}
        chosen={chosen}
        onChange={onChange}
      />
      {hidden > 0 && (
        <Words size="hint" tone="muted">
          {t('records.searchForMore', { count: hidden })}
        </Words>
      )}
    </Labelled>
  );
};
