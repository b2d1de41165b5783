import type { Destination, Finding } from '@school-timetable/wording';

import { useRoutes } from './routes';
import { useOpenRecord } from './useOpenRecord';

export type Follow = (destination: Destination, finding: Finding) => void;

/** Gives a function that leads to where a finding can be seen or fixed. */
export const useFollow = (): Follow => {
  const navigation = useRoutes();
  const openRecord = useOpenRecord();
  return (destination, { text }) => {
    if (destination.to === 'record') openRecord(destination.record);
    else if (destination.to === 'list') navigation.navigate('Records', { type: destination.type });
    else navigation.navigate('Timetable', { view: destination.view, cell: destination.cell, note: text });
  };
};
