import type { ProFeature } from '@/navigation/types';
import type { IconName } from '@/types/icon';

interface ProFeatureDetails {
  feature: ProFeature;
  icon: IconName;
  title: string;
  benefit: string;
  /** Shown on Upgrade when this feature opened it. */
  introduction: { title: string; message: string };
}

export const PRO_FEATURES: ProFeatureDetails[] = [
  {
    feature: 'reschedule',
    icon: 'swap-horizontal-outline',
    title: 'Reschedule bookings',
    benefit: 'Your calendar and customer are updated',
    introduction: {
      title: 'Plans change.\nMove the booking.',
      message: 'Rescheduling is part of Pro.',
    },
  },
  {
    feature: 'manualLeads',
    icon: 'person-add-outline',
    title: 'Add leads by hand',
    benefit: 'Calls and walk-ins join your pipeline',
    introduction: {
      title: 'Someone called?\nKeep the lead.',
      message: 'Adding leads by hand is part of Pro.',
    },
  },
  {
    feature: 'staff',
    icon: 'people-outline',
    title: 'Add your staff',
    benefit: 'Each with their own hours and leads',
    introduction: {
      title: 'Getting busy?\nShare the work.',
      message: 'Adding staff is part of Pro.',
    },
  },
];
