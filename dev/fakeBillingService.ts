import type { BillingService } from '@/services/billing';

export const fakeBillingService: BillingService = {};
