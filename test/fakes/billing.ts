import type { BillingService } from '@/services/billing';

export function createMockBillingService() {
  return {} satisfies BillingService;
}
