import {useQueryClient} from '@tanstack/react-query';

/** For pull to refresh on a screen whose sections each fetch their own data. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({type: 'active'}, {cancelRefetch: false});
}
