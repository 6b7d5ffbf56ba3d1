import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches all displayed server data and reports presence again. */
export function useRefreshServerData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isLocal });
}
