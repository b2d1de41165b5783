import type { CallReply } from '@school-timetable/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AccountActions } from '../../usecases/createAccountActions';
import { useServices } from '../contexts/services';
import { useLinkNews } from '../navigation/openedLink';
import { useSession } from '../stores';

type AccountMutation<Name extends keyof AccountActions> = UseMutationResult<
  Awaited<ReturnType<AccountActions[Name]>>,
  Error,
  Parameters<AccountActions[Name]> extends [infer Input] ? Input : void
>;

export const useRegister = (): AccountMutation<'register'> =>
  useMutation({ mutationFn: useServices().account.register });

export const useSignIn = (): AccountMutation<'signIn'> => useMutation({ mutationFn: useServices().account.signIn });

export const useRequestMagicLink = (): AccountMutation<'requestMagicLink'> =>
  useMutation({ mutationFn: useServices().account.requestMagicLink });

export const useVerifyMagicLink = (): AccountMutation<'verifyMagicLink'> =>
  useMutation({
    mutationFn: useServices().account.verifyMagicLink,
    onSuccess: ({ passwordDropped }) => useLinkNews.setState({ passwordDropped }),
  });

export const useSetPassword = (): AccountMutation<'setPassword'> => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useServices().account.setPassword,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['account'] }),
  });
};

export const useDeleteAccount = (): AccountMutation<'deleteAccount'> =>
  useMutation({ mutationFn: useServices().account.deleteAccount });

export const useSendTicket = (): AccountMutation<'sendTicket'> =>
  useMutation({ mutationFn: useServices().account.sendTicket });

export const useAccountDetails = (): UseQueryResult<CallReply<'readAccount'>> => {
  const userId = useSession()?.id;
  return useQuery({ queryKey: ['account', userId], queryFn: useServices().account.readDetails, enabled: !!userId });
};

/** Whether the server sends magic links and takes test receipts. */
export const useServerFeatures = (): UseQueryResult<CallReply<'health'>> =>
  useQuery({ queryKey: ['server'], queryFn: useServices().account.readServerFeatures });
