import type { PushService } from '@/services/push';

export function createMockPushService() {
  return {} satisfies PushService;
}
