import type { RecordType } from '@school-timetable/timetable';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../components/ActionButton';
import { Frozen } from '../components/Frozen';
import { RemarkLine } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { Words } from '../components/Words';
import { useAttempt } from '../forms/useAttempt';
import { useServices } from '../stores';
import { useConfirmRemoval } from './useConfirmRemoval';
import { useSyncRemark } from './useSyncRemark';

type Props<Typed extends FieldValues, Checked> = {
  type: RecordType;
  /** The record that is being edited; left out for a new one. */
  existing?: { id: string; name: string };
  form: UseFormReturn<Typed, unknown, Checked>;
  /** Resolves to the name of what it saved. */
  save: (checked: Checked) => Promise<string>;
  /** Readies the form for one more record. */
  startAnother: (saved: Checked) => void;
  /** After Save, but not after "Save and add another". */
  onSaved?: (saved: Checked) => void;
  onClose: () => void;
  /** Given the Save action, for the keyboard's return key. */
  children: (submit: () => void) => ReactNode;
};

/** What the forms of all records share: Save, "Save and add another", Delete, and how the record stands with sync. */
export const RecordSheet = <Typed extends FieldValues, Checked>(props: Props<Typed, Checked>): ReactElement => {
  const { type, existing, form, save, startAnother, onSaved, onClose, children } = props;
  const { t } = useTranslation();
  const { records } = useServices();
  const { attempt, busy, error } = useAttempt();
  const confirmRemoval = useConfirmRemoval();
  const remark = useSyncRemark(type, existing?.id ?? '');
  const [lastAdded, setLastAdded] = useState<string>();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  const saveThen = (next: (saved: Checked, name: string) => void, onFaults?: () => void): void =>
    void form.handleSubmit((checked) => attempt(async () => next(checked, await save(checked))), onFaults)();
  const closeAfter = (saved: Checked): void => {
    onClose();
    onSaved?.(saved);
  };
  const goOnAfter = (saved: Checked, name: string): void => {
    setLastAdded(name);
    startAnother(saved);
  };
  // After "Save and add another", Save on a form that is still blank means "that was the last one".
  const submit = (): void => saveThen(closeAfter, lastAdded !== undefined && !isDirty ? onClose : undefined);
  const remove = async ({ id, name }: { id: string; name: string }): Promise<void> => {
    if ((await confirmRemoval(type, id, name)) && (await attempt(() => records.remove(type, id)))) onClose();
  };

  const footer = existing ? (
    <ActionButton kind="bare" tone="danger" icon="delete" label={t('common.delete')} onPress={() => remove(existing)} />
  ) : (
    <>
      {lastAdded !== undefined && (
        <Words role="status" aria-live="polite" size="small" tone="accent" centered numberOfLines={1}>
          {t('records.added', { name: lastAdded })}
        </Words>
      )}
      <ActionButton label={t('records.saveAndAdd')} onPress={() => saveThen(goOnAfter)} />
    </>
  );
  // The save changes the store that the form reads, just before the form closes or starts again.
  return (
    <Frozen when={isSubmitting && !busy}>
      <Sheet
        title={t(`records.${type}.${existing ? 'edit' : 'new'}`)}
        onClose={onClose}
        onSave={submit}
        busy={busy}
        hasChanges={isDirty}
        error={error}
        footer={footer}
      >
        {remark && <RemarkLine {...remark} />}
        {children(submit)}
      </Sheet>
    </Frozen>
  );
};
