import { useQueueReplay } from '@/hooks/useQueueReplay';

export function useOfflineSync(): void {
  useQueueReplay();
}
