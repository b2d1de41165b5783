import type { ReactElement, ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import type { TextFieldProps } from '../components/TextField';
import { FormText } from '../forms/FormFields';
import { useTranslation } from '../translations/useTranslation';
import { RecordSheet, type RecordSheetProps } from './RecordSheet';

type Props<Typed extends { name: string }, Checked> = Omit<RecordSheetProps<Typed, Checked>, 'children'> & {
  children: ReactNode | ((submit: () => void) => ReactNode);
  nameField?: Partial<TextFieldProps>;
};

/** The sheet of a class, teacher, subject or room, which starts with its name. */
export const NamedSheet = <Typed extends { name: string }, Checked>(props: Props<Typed, Checked>): ReactElement => {
  const { nameField, children, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <RecordSheet {...sheet}>
      {(submit) => (
        <>
          <FormText
            {...nameField}
            control={sheet.form.control}
            name={'name' as FieldPathByValue<Typed, string>}
            label={t('records.name')}
            autoFocus={!sheet.existing}
            onSubmitEditing={submit}
          />
          {typeof children === 'function' ? children(submit) : children}
        </>
      )}
    </RecordSheet>
  );
};
