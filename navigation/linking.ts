import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

import type { StackParamList } from '@/navigation/types';

/**
 * Returns the launch URL once, so that a restart after a render error opens the home screen.
 * React Navigation's default returns it on every mount, and drops it if it takes over 150 ms.
 */
function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function subscribeToLinks(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    // expo-linking also stores this URL as the launch URL.
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

/** The server's emails link to `leads/…`, `bookings/…`, `email-link` and `invitation`. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'porchlight://'],
  getInitialURL: consumeLaunchUrl,
  subscribe: subscribeToLinks,
  config: {
    // Puts the tabs below a linked screen, so that Back has a destination after a cold start.
    initialRouteName: 'Tabs',
    screens: {
      EmailLink: 'email-link',
      Invitation: 'invitation',
      Tabs: {
        screens: {
          Pipeline: '',
          Inbox: 'inbox',
          Bookings: 'bookings',
          Share: 'share',
          More: 'more',
        },
      },
      LeadSearch: 'leads/search',
      AddLead: 'leads/new',
      ArchivedLeads: 'leads/archived',
      DeletedLeads: 'leads/deleted',
      LeadDetail: 'leads/:leadId',
      EditLead: 'leads/:leadId/edit',
      Conversation: 'leads/:leadId/messages',
      BookAppointment: 'leads/:leadId/book',
      Reminders: 'reminders',
      MessageTemplates: 'message-templates',
      BookingDetail: 'bookings/:bookingId',
      Reschedule: 'bookings/:bookingId/reschedule',
      Staff: 'members',
      StaffMember: 'members/:memberId',
      WorkingHours: 'members/:memberId/hours',
      TimeOff: 'members/:memberId/time-off',
      FormEditor: 'form',
      Insights: 'insights',
      Integrations: 'integrations',
      Subscription: 'subscription',
      Upgrade: 'upgrade',
      Settings: 'settings',
      BusinessDetails: 'settings/business',
      BookingSettings: 'settings/booking',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
