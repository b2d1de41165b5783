import { queueOf } from '../../../usecases/copy/queue';
import { useRoutes } from '../../navigation/routes';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { useServices } from '../../stores';

/** Gives a function that leads to the first record that the server refused, or to the schools if it is in another. */
export const useShowRefused = (): (() => void) => {
  const navigation = useRoutes();
  const openRecord = useOpenRecord();
  const { state } = useServices();
  return () => {
    const { open } = state.getState();
    const refused = open && queueOf(open.copy).find(({ entry }) => entry.refusal);
    if (!refused) return navigation.navigate('Schools');
    const { type, entry } = refused;
    if (type === 'school') navigation.navigate('Setup');
    else if (type === 'version') navigation.navigate('Versions');
    else if (entry.record) openRecord({ type, id: entry.id });
    else if (type === 'requirement') navigation.navigate('Allocation');
    else navigation.navigate('Records', { type });
  };
};
