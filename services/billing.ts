export type BillingService = object;

export const storeBillingService: BillingService = {};
