import { BrowserDateTimePicker } from '@/dev/browser/BrowserDateTimePicker';
import { browserSharingService } from '@/dev/browser/browserSharingService';
import { browserTokenStorage } from '@/dev/browser/browserTokenStorage';
import { prepareBrowserPreview } from '@/dev/browser/prepareBrowserPreview';
import { fakeBillingService } from '@/dev/fakeBillingService';
import { loggingPushService } from '@/dev/loggingPushService';
import type { AppServices } from '@/services/appServices';

export function setUpServices(): AppServices {
  prepareBrowserPreview();
  return {
    billing: fakeBillingService,
    push: loggingPushService,
    tokenStorage: browserTokenStorage,
    sharing: browserSharingService,
    DateTimePicker: BrowserDateTimePicker,
  };
}
