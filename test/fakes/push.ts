import type { NotificationPermission, PushService } from '@/services/push';

export const DEVICE_TOKEN = 'installation-1';

export function createMockPushService(permission: NotificationPermission = 'granted') {
  return {
    getDeviceToken: async () => DEVICE_TOKEN,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    showNotification: jest.fn(),
    scheduleNotification: jest.fn(),
    cancelNotification: jest.fn(),
    clearNotifications: jest.fn(),
    subscribeToTaps: jest.fn().mockReturnValue(() => {}),
  } satisfies PushService;
}
