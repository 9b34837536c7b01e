import { useQuery } from '@tanstack/react-query';

import { leadQueryKeys } from '@/hooks/queryKeys';
import { fetchRequestPhotos } from '@/services/api/requestPhotos';

export function useRequestPhotos(leadId: string) {
  return useQuery({
    queryKey: leadQueryKeys.photos(leadId),
    queryFn: () => fetchRequestPhotos(leadId),
  });
}
