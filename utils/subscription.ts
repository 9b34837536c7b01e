import { differenceInHours } from 'date-fns';

import type { Store, Subscription } from '@/types/api';
import { formatFullDate } from '@/utils/dateFormats';
import { formatCount } from '@/utils/text';

export const STORE_NAMES: Record<Store, string> = { apple: 'App Store', google: 'Google Play' };

/** "5 days left". A started day counts as a whole one. */
export function formatRemainingDays(endsAt: string, now: Date): string {
  const dayCount = Math.max(1, Math.ceil(differenceInHours(endsAt, now) / 24));
  return `${formatCount(dayCount, 'day')} left`;
}

export function describeSubscription(
  { status, willRenew, renewsAt, expiresAt }: Subscription,
  timeZone: string,
): { title: string; message: string } {
  const endTime = status === 'paid' && willRenew ? renewsAt : expiresAt;
  const endDate = endTime && formatFullDate(endTime, timeZone);

  switch (status) {
    case 'free':
      return { title: "You're on Free", message: 'Your form, inbox and bookings cost nothing.' };
    case 'trial':
      return { title: "You're trying Pro", message: `Free until ${endDate}.` };
    case 'paid':
      return {
        title: "You're on Pro",
        message: willRenew ? `Renews on ${endDate}.` : `Ends on ${endDate} unless you renew it.`,
      };
    case 'granted':
      return { title: "You're on Pro", message: `Included until ${endDate}, with nothing to pay.` };
    case 'lapsed':
      return {
        title: "You're back on Free",
        message: `Pro ended on ${endDate}.`,
      };
  }
}
