import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

const CONTENT_BY_PERMISSION = {
  undetermined: {
    icon: 'notifications-outline',
    message: 'Get notified about new requests, replies and reminders.',
  },
  denied: {
    icon: 'notifications-off-outline',
    message: 'Notifications are off. Reminders will only show in the app.',
  },
} as const;

interface NotificationBannerProps {
  /** Hides the banner while the permission is undetermined. A denial is always shown. */
  isPromptDeferred: boolean;
}

/** Explains the permission before the system's prompt, which iOS shows only once. */
export function NotificationBanner({ isPromptDeferred }: NotificationBannerProps) {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'undetermined' && isPromptDeferred) return null;

  return (
    <Banner
      {...CONTENT_BY_PERMISSION[permission]}
      action={{ label: 'Turn on', onPress: requestPermission }}
    />
  );
}
