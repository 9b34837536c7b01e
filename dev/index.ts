import { App } from '@/app/App';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import type { AppServices } from '@/services/appServices';
import { registerBackgroundSync } from '@/services/backgroundSync';
import { localPushService } from '@/services/push';
import { nativeSharingService } from '@/services/sharing';
import { secureTokenStorage } from '@/services/tokenStorage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { BrowserDateTimePicker } from '@/dev/browser/BrowserDateTimePicker';
import { browserSharingService } from '@/dev/browser/browserSharingService';
import { browserTokenStorage } from '@/dev/browser/browserTokenStorage';
import { prepareBrowserPreview } from '@/dev/browser/prepareBrowserPreview';
import { fakeBillingService } from '@/dev/fakeBillingService';
import { loggingPushService } from '@/dev/loggingPushService';

const phoneServices: AppServices = {
  billing: fakeBillingService,
  push: localPushService,
  tokenStorage: secureTokenStorage,
  sharing: nativeSharingService,
  DateTimePicker: NativeDateTimePicker,
};

const browserServices: AppServices = {
  billing: fakeBillingService,
  push: loggingPushService,
  tokenStorage: browserTokenStorage,
  sharing: browserSharingService,
  DateTimePicker: BrowserDateTimePicker,
};

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? browserServices : phoneServices;

if (isBrowser) prepareBrowserPreview();
else registerBackgroundSync(services);
registerRootComponent(() => createElement(App, { services }));
