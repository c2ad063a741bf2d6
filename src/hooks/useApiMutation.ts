import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

interface ApiMutationOptions<Result, Variables, Context> extends Omit<
  UseMutationOptions<Result, Error, Variables, Context>,
  'mutationFn' | 'onSettled'
> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Query key prefixes to refetch afterwards. */
  invalidates?: readonly QueryKey[];
}

export type ApiMutation<Result, Variables = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/**
 * A write that invalidates queries, also after a failure: a refusal suggests
 * stale data, and a request that timed out may have been applied.
 */
export function useApiMutation<Result, Variables = void, Context = unknown>({
  mutationFn,
  invalidates = [],
  ...options
}: ApiMutationOptions<Result, Variables, Context>): UseMutationResult<
  Result,
  Error,
  Variables,
  Context
> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: variables => mutationFn(variables),
    onSettled() {
      for (const queryKey of invalidates) {
        void queryClient.invalidateQueries({queryKey});
      }
    },
  });
}
