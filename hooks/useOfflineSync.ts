import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useQueueReplay } from '@/hooks/useQueueReplay';

export function useOfflineSync(): void {
  useQueueReplay();
  useOfflinePrefetch();
}
