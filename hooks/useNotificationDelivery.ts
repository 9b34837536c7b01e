export function useNotificationDelivery(): void {}
