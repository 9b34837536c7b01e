import type { ComponentType } from 'react';

import type { BillingService } from '@/services/billing';
import type { PushService } from '@/services/push';
import type { SharingService } from '@/services/sharing';
import type { TokenStorage } from '@/services/tokenStorage';

/** The picker is open while it is mounted. Its values have no time zone. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The platform services that an entry point passes to App. */
export interface AppServices {
  billing: BillingService;
  push: PushService;
  tokenStorage: TokenStorage;
  sharing: SharingService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
