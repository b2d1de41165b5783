import { schoolSchema } from '@school-timetable/timetable';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { resolverFor } from '../../forms/resolverFor';
import { type Attempt, useAttempt } from '../../forms/useAttempt';
import { useRoutes } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useServices } from '../../stores';

type Named = { name: string };
export type NewSchool = Omit<Attempt, 'attempt'> & { form: UseFormReturn<Named>; create: () => void };

const resolver = resolverFor<Named, Named>(z.object({ name: schoolSchema.shape.name }));

/** Takes a name, makes the school and leads to Setup. */
export const useNewSchool = (): NewSchool => {
  const navigation = useRoutes();
  const { schools } = useServices();
  const { attempt, busy, error } = useAttempt();
  const form = useForm<Named>({ defaultValues: { name: '' }, resolver });
  const create = form.handleSubmit(async ({ name }) => {
    if (await attempt(() => schools.create(name))) navigation.dispatch(showSection('Setup'));
  });
  return { form, create: () => void create(), busy, error };
};
