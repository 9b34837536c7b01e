import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountLoadingScreen } from '@/app/auth/AccountLoadingScreen';
import { EmailLinkScreen } from '@/app/auth/EmailLinkScreen';
import { MagicLinkScreen } from '@/app/auth/MagicLinkScreen';
import { NewPasswordScreen } from '@/app/auth/NewPasswordScreen';
import { OnboardingScreen } from '@/app/auth/OnboardingScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';
import { BookAppointmentScreen } from '@/app/bookings/BookAppointmentScreen';
import { BookingDetailScreen } from '@/app/bookings/BookingDetailScreen';
import { BookingSettingsScreen } from '@/app/bookings/BookingSettingsScreen';
import { RescheduleScreen } from '@/app/bookings/RescheduleScreen';
import { TimeOffScreen } from '@/app/bookings/TimeOffScreen';
import { WorkingHoursScreen } from '@/app/bookings/WorkingHoursScreen';
import { ConversationScreen } from '@/app/inbox/ConversationScreen';
import { MessageTemplatesScreen } from '@/app/inbox/MessageTemplatesScreen';
import { AddLeadScreen } from '@/app/leads/AddLeadScreen';
import { ArchivedLeadsScreen } from '@/app/leads/ArchivedLeadsScreen';
import { DeletedLeadsScreen } from '@/app/leads/DeletedLeadsScreen';
import { EditLeadScreen } from '@/app/leads/EditLeadScreen';
import { LeadDetailScreen } from '@/app/leads/LeadDetailScreen';
import { LeadSearchScreen } from '@/app/leads/LeadSearchScreen';
import { RemindersScreen } from '@/app/leads/RemindersScreen';
import { BusinessDetailsScreen } from '@/app/settings/BusinessDetailsScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { IntegrationsScreen } from '@/app/settings/IntegrationsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { SubscriptionScreen } from '@/app/settings/SubscriptionScreen';
import { UpgradeScreen } from '@/app/settings/UpgradeScreen';
import { FormEditorScreen } from '@/app/share/FormEditorScreen';
import { InsightsScreen } from '@/app/share/InsightsScreen';
import { InvitationScreen } from '@/app/staff/InvitationScreen';
import { StaffMemberScreen } from '@/app/staff/StaffMemberScreen';
import { StaffScreen } from '@/app/staff/StaffScreen';
import { isMembership } from '@/context/MembershipContext';
import { useSession } from '@/context/SessionContext';
import { MainTabs } from '@/navigation/MainTabs';
import type { StackParamList } from '@/navigation/types';
import type { Account } from '@/types/api';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26, a right swipe anywhere goes back by default, which conflicts with WeekStrip's swipe.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Declares the screens that the session allows. The first of them is the home screen. */
export function RootStack({ account }: { account: Account | undefined }) {
  const isSignedIn = useSession().token !== null;
  const isMember = isSignedIn && isMembership(account);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // Opens a link that arrived before sign-in, once its screen exists.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
        </Stack.Group>
      )}
      {isSignedIn && !account && (
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      )}
      {isSignedIn && account && !isMember && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isMember && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="LeadSearch" component={LeadSearchScreen} />
          <Stack.Screen name="LeadDetail" component={LeadDetailScreen} />
          <Stack.Screen name="AddLead" component={AddLeadScreen} />
          <Stack.Screen name="EditLead" component={EditLeadScreen} />
          <Stack.Screen name="ArchivedLeads" component={ArchivedLeadsScreen} />
          <Stack.Screen name="DeletedLeads" component={DeletedLeadsScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="MessageTemplates" component={MessageTemplatesScreen} />
          <Stack.Screen
            name="BookAppointment"
            component={BookAppointmentScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen
            name="Reschedule"
            component={RescheduleScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
          <Stack.Screen name="TimeOff" component={TimeOffScreen} />
          <Stack.Screen name="Integrations" component={IntegrationsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="Upgrade"
            component={UpgradeScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      )}
      {isMember && account.member.role === 'owner' && (
        <Stack.Group>
          <Stack.Screen name="BookingSettings" component={BookingSettingsScreen} />
          <Stack.Screen name="FormEditor" component={FormEditorScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
        </Stack.Group>
      )}
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
    </Stack.Navigator>
  );
}
