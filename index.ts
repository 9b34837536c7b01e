import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import type { AppServices } from '@/services/appServices';
import { registerBackgroundSync } from '@/services/backgroundSync';
import { storeBillingService } from '@/services/billing';
import { localPushService } from '@/services/push';
import { nativeSharingService } from '@/services/sharing';
import { secureTokenStorage } from '@/services/tokenStorage';

const services: AppServices = {
  billing: storeBillingService,
  push: localPushService,
  tokenStorage: secureTokenStorage,
  sharing: nativeSharingService,
  DateTimePicker: NativeDateTimePicker,
};

registerBackgroundSync(services);
registerRootComponent(() => createElement(App, { services }));
