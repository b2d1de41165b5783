import type { RecordType } from '@school-timetable/timetable';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';

import { ActionButton } from '../components/ActionButton';
import { Sheet } from '../components/Sheet';
import { Words } from '../components/Words';
import { typedSince } from '../forms/typedSince';
import { useAttempt } from '../forms/useAttempt';
import { useServices } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { detailLine } from './detailLine';
import { SyncNotice } from './SyncNotice';
import { useConfirmRemoval } from './useConfirmRemoval';

export type Saved = { id: string; name: string };

export type RecordFormProps<Shape> = {
  /** Left out for a new record. */
  record?: Shape;
  /** After each save, also when another is to be added. */
  onSaved?: (saved: Saved) => void;
  onClose: () => void;
};

export type RecordSheetProps<Typed extends FieldValues, Checked> = Omit<RecordFormProps<never>, 'record'> & {
  type: RecordType;
  /** The record that is being edited; left out for a new one. */
  existing?: Saved;
  /** Follows the title, where the screen behind does not say what the record belongs to. */
  place?: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  /** Asks what has to be asked first. Resolves to what to save, or to null if the user thinks better of it. */
  ask?: (checked: Checked) => Promise<Checked | null>;
  save: (checked: Checked) => Promise<Saved>;
  /** Readies the form for one more record. */
  startAnother: (saved: Checked) => void;
  /** Takes the focus from "Save and add another" before the save, so that what is typed meanwhile is kept. */
  focusFirst?: () => void;
  /** After Save, but not after "Save and add another". */
  onDone?: (saved: Saved) => void;
  /** Given the Save action, for the keyboard's return key. */
  children: (submit: () => void) => ReactNode;
};

/** What the forms of all records share: Save, "Save and add another", Delete, and how the record stands with sync. */
export const RecordSheet = <Typed extends FieldValues, Checked>(
  props: RecordSheetProps<Typed, Checked>,
): ReactElement => {
  const { type, existing, place, form, ask, save, startAnother, focusFirst, onSaved, onDone, onClose, children } =
    props;
  const { t } = useTranslation();
  const { records } = useServices();
  const { attempt, busy, error } = useAttempt();
  const confirmRemoval = useConfirmRemoval();
  const [lastAdded, setLastAdded] = useState<string>();
  const { isDirty } = useFormState({ control: form.control });
  // After "Save and add another", a form that is still untouched holds nothing to save.
  const isSpare = lastAdded !== undefined && !isDirty;

  const saveThen = (next: (saved: Saved, checked: Checked) => void, onStart?: () => void): void =>
    void form.handleSubmit(async (checked) => {
      const agreed = ask ? await ask(checked) : checked;
      if (!agreed) return;
      onStart?.();
      await attempt(async () => {
        const saved = await save(agreed);
        onSaved?.(saved);
        next(saved, agreed);
      });
    })();
  const closeAfter = (saved: Saved): void => {
    onClose();
    onDone?.(saved);
  };
  const saveAndGoOn = (): void => {
    const sent = { ...form.getValues() };
    const goOn = (saved: Saved, checked: Checked): void => {
      // What was typed during the save is the start of the next record.
      const early = typedSince(sent, form.getValues());
      setLastAdded(saved.name);
      startAnother(checked);
      early.forEach(([name, value]) => form.setValue(name as Path<Typed>, value as never, { shouldDirty: true }));
    };
    saveThen(goOn, focusFirst);
  };
  const submit = (): void => (isSpare ? onClose() : saveThen(closeAfter));
  const remove = async ({ id, name }: Saved): Promise<void> => {
    const options = await confirmRemoval(type, id, name);
    if (options && (await attempt(() => records.remove(type, id, options)))) onClose();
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
      <ActionButton label={t('records.saveAndAdd')} disabled={isSpare} onPress={saveAndGoOn} />
    </>
  );
  return (
    <Sheet
      title={detailLine(t(`records.${type}.${existing ? 'edit' : 'new'}`), place)}
      onClose={onClose}
      onSave={submit}
      busy={busy}
      hasChanges={isDirty}
      error={error}
      footer={footer}
    >
      {existing && <SyncNotice type={type} id={existing.id} onRestored={isDirty ? undefined : onClose} />}
      {children(submit)}
    </Sheet>
  );
};
