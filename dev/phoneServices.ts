import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { fakeBillingService } from '@/dev/fakeBillingService';
import type { AppServices } from '@/services/appServices';
import { registerBackgroundSync } from '@/services/backgroundSync';
import { localPushService } from '@/services/push';
import { nativeSharingService } from '@/services/sharing';
import { secureTokenStorage } from '@/services/tokenStorage';

/** Returns the production services, except that billing is fake. */
export function setUpServices(): AppServices {
  const services = {
    billing: fakeBillingService,
    push: localPushService,
    tokenStorage: secureTokenStorage,
    sharing: nativeSharingService,
    DateTimePicker: NativeDateTimePicker,
  };
  registerBackgroundSync(services);
  return services;
}
