import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MagicLinkPurpose = 'signIn' | 'passwordReset';
export type ProFeature = 'manualLeads' | 'staff' | 'reschedule';

export type TabParamList = {
  Pipeline: undefined;
  Inbox: undefined;
  Bookings: undefined;
  Share: undefined;
  More: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  MagicLink: { purpose: MagicLinkPurpose; email?: string };
  AccountLoading: undefined;
  Onboarding: undefined;
  EmailLink: { token: string; purpose?: MagicLinkPurpose | 'verification' };
  Invitation: { token: string };
  NewPassword: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  LeadSearch: undefined;
  LeadDetail: { leadId: string };
  AddLead: undefined;
  EditLead: { leadId: string };
  ArchivedLeads: undefined;
  DeletedLeads: undefined;
  Reminders: undefined;

  Conversation: { leadId: string };
  MessageTemplates: undefined;

  BookAppointment: { leadId: string };
  BookingDetail: { bookingId: string };
  Reschedule: { bookingId: string };
  WorkingHours: { memberId: string };
  TimeOff: { memberId: string };
  BookingSettings: undefined;

  FormEditor: undefined;
  Insights: undefined;
  Staff: undefined;
  StaffMember: { memberId: string };
  Integrations: { code?: string; state?: string; error?: string } | undefined;
  Subscription: undefined;
  Upgrade: { feature?: ProFeature } | undefined;
  Settings: undefined;
  BusinessDetails: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
