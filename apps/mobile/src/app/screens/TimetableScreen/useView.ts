import type { HolderType, View } from '@school-timetable/timetable';
import { useMemo, useState } from 'react';

import { useRecords } from '../../stores';

export type Viewing = {
  type: HolderType;
  /** Null while the school has no record of the type. */
  view: View | null;
  /** Without an id, it returns to the record of that type that was last shown. */
  show: (view: { type: HolderType; id?: string }) => void;
};

export const useView = (first?: View): Viewing => {
  const [{ type, ids }, setChoice] = useState(() => ({
    type: first?.type ?? 'class',
    ids: (first ? { [first.type]: first.id } : {}) as Partial<Record<HolderType, string>>,
  }));
  const records = useRecords(type);
  const id = (records.find((record) => record.id === ids[type]) ?? records[0])?.id;
  return {
    type,
    view: useMemo(() => (id ? { type, id } : null), [type, id]),
    show: (next) => setChoice({ type: next.type, ids: next.id ? { ...ids, [next.type]: next.id } : ids }),
  };
};
