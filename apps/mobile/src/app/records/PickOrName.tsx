import { cachedByIdentity } from '@school-timetable/timetable';
import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { type Choice, PickerField } from '../components/PickerField';
import { TextField } from '../components/TextField';
import { FieldRow } from '../forms/FieldRow';
import { NEW_RECORD } from '../navigation/routes';
import { useRecords } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import type { Picked } from './naming';

export const choicesOf = cachedByIdentity((records: readonly { id: string; name: string }[]): Choice[] =>
  records.map(({ id, name }) => ({ value: id, label: name })),
);

type Props = {
  type: 'subject' | 'teacher';
  label: string;
  hint?: string;
  value: Picked;
  onChange: (picked: Picked) => void;
  /** Choices that come before the records. */
  firstChoices?: Choice[];
  pickFault?: string;
  nameFault?: string;
  /** The field of a new name. With this, it takes the focus as it appears. */
  nameRef?: Ref<TextInput>;
};

/** Picks a subject or a teacher, or takes the name of a new one. */
export const PickOrName = (props: Props): ReactElement => {
  const { type, label, hint, value, onChange, firstChoices = [], pickFault, nameFault, nameRef } = props;
  const { t } = useTranslation();
  const records = useRecords(type);
  const choices = [
    ...(value.id === '' ? [{ value: '', label: t('curriculum.choose') }] : []),
    { value: NEW_RECORD, label: t('curriculum.new') },
    ...firstChoices,
    ...choicesOf(records),
  ];
  return (
    <FieldRow>
      {choices.length > 1 && (
        <PickerField
          searches
          label={label}
          hint={hint}
          choices={choices}
          value={value.id}
          onChange={(id) => onChange({ ...value, id })}
          error={pickFault}
        />
      )}
      {value.id === NEW_RECORD && (
        <TextField
          label={t(`curriculum.${type}Name`)}
          value={value.name}
          onChangeText={(name) => onChange({ ...value, name })}
          error={nameFault}
          ref={nameRef}
          autoFocus={!!nameRef}
          autoCapitalize={type === 'teacher' ? 'words' : 'sentences'}
        />
      )}
    </FieldRow>
  );
};
