import { type ReactElement, useState } from 'react';

import { useTranslation } from '../../translations/useTranslation';
import { SearchField } from '../SearchField';
import { Tappable } from '../Tappable';
import { useSearch } from '../useSearch';
import { Words } from '../Words';
import type { Choice, ChooserProps } from './choices';
import { Unfolding } from './Unfolding';

const SHOWN = 6;

const labelOf = ({ label }: Choice): string => label;

const Matches = ({ choices, value, onChange }: ChooserProps): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = useSearch(choices, labelOf, typed);
  return (
    <>
      <SearchField typed={typed} onType={setTyped} autoFocus />
      {found.slice(0, SHOWN).map((choice) => (
        <Tappable key={choice.value} aria-selected={choice.value === value} onPress={() => onChange(choice.value)}>
          <Words bold={choice.value === value}>{choice.label}</Words>
        </Tappable>
      ))}
      {(found.length === 0 || found.length > SHOWN) && (
        <Words size="hint" tone="muted">
          {found.length === 0 ? t('common.noMatch') : t('records.searchForMore', { count: found.length - SHOWN })}
        </Words>
      )}
    </>
  );
};

/** For more choices than anyone would scroll through. */
export const SearchChooser = (props: ChooserProps): ReactElement => (
  <Unfolding {...props}>
    {(fold) => (
      <Matches
        {...props}
        onChange={(value) => {
          fold();
          props.onChange(value);
        }}
      />
    )}
  </Unfolding>
);
