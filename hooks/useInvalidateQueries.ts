import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/** Returns a callback, for a mutation's `onSuccess`, that refetches `queryKeys` in the background. */
export function useInvalidateQueries(...queryKeys: QueryKey[]): () => void {
  const queryClient = useQueryClient();
  return () => queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
