import type { PushService } from '@/services/push';

export const loggingPushService: PushService = {};
