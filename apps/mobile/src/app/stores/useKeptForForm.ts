import { useState } from 'react';

/**
 * The record or, if another device deletes it while `form` is open, its last state. What was typed then stays on screen,
 * and saving brings the record back.
 */
export const useKeptForForm = <Shape>(record: Shape | undefined, form: unknown): Shape | undefined => {
  const [last, setLast] = useState({ form, record });
  const kept = record ?? (form && form === last.form ? last.record : undefined);
  if (form !== last.form || kept !== last.record) setLast({ form, record: kept });
  return kept;
};
