import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BookingsScreen } from '@/app/bookings/BookingsScreen';
import { InboxScreen } from '@/app/inbox/InboxScreen';
import { PipelineScreen } from '@/app/leads/PipelineScreen';
import { MoreScreen } from '@/app/settings/MoreScreen';
import { ShareScreen } from '@/app/share/ShareScreen';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNotificationDelivery } from '@/hooks/useNotificationDelivery';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { usePurchaseSync } from '@/hooks/usePurchaseSync';
import { useQueueReplay } from '@/hooks/useQueueReplay';
import { FloatingTabBar } from '@/navigation/FloatingTabBar';
import type { TabParamList } from '@/navigation/types';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted while a member is signed in, so it also runs the hooks that sync their data. */
export function MainTabs() {
  useLiveUpdates();
  useQueueReplay();
  useOfflinePrefetch();
  useNotificationDelivery();
  usePurchaseSync();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Pipeline" component={PipelineScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Share" component={ShareScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
