import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { notificationQueryKeys } from '@/hooks/queryKeys';

/** `permission` is undefined until it has been read. */
export function useNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  const { data: permission } = useQuery({
    queryKey: notificationQueryKeys.permission,
    queryFn: push.getPermission,
    networkMode: 'always',
    // The user may have changed the permission in the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (result) => queryClient.setQueryData(notificationQueryKeys.permission, result),
  });

  return { permission, requestPermission: () => request.mutate() };
}
