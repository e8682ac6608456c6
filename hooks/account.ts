import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getAccount,
  type PatchedUserRequest,
  setPassword,
  type SetPasswordRequest,
  updateAccount,
  type User,
} from "@/api/generated";
import { zUser } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";
import { refreshPostLists } from "@/api/postCache";
import { useIsSignedIn } from "@/stores/session";

export const accountQuery = defineOfflineQuery<User>(
  "account",
  zUser,
  async () => (await getAccount()).data,
);

/** The signed-in user. For a guest, `data` stays undefined. */
export function useAccount(): UseQueryResult<User> {
  return useQuery({ ...accountQuery, enabled: useIsSignedIn() });
}

/** A mutation whose response is the updated user. */
export function useAccountMutation<Input = void>(
  sendRequest: (input: Input) => Promise<{ data: User }>,
): UseMutationResult<User, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    onSuccess: async (user) => {
      // A refetch that started before the change, as on returning from the store, would undo it.
      await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
      queryClient.setQueryData(accountQuery.queryKey, user);
    },
  });
}

export function useUpdateAccount(): UseMutationResult<User, Error, PatchedUserRequest> {
  const queryClient = useQueryClient();

  return useAccountMutation(async (body) => {
    const response = await updateAccount({ body });
    // Each post carries its author's name.
    if (body.displayName) refreshPostLists(queryClient);
    return response;
  });
}

export function useSetPassword(): UseMutationResult<User, Error, SetPasswordRequest> {
  return useAccountMutation((body) => setPassword({ body }));
}
