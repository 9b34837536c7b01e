export type PushService = object;

export const localPushService: PushService = {};
