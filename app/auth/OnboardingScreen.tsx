import { StyleSheet, View } from 'react-native';

import { BusinessSetupForm } from '@/components/account/BusinessSetupForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { JoinInvitation } from '@/components/staff/JoinInvitation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { usePendingInvitations } from '@/hooks/useInvitations';
import type { RootScreenProps } from '@/navigation/types';

/** The home screen of a user without a business, who joins one or sets one up. */
export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const user = useAccount().data?.user;
  const invitationsQuery = usePendingInvitations();
  const invitation = invitationsQuery.data?.[0];

  // isLoading is also true when a failed query refetches, which must not unmount the form.
  if (invitationsQuery.isLoading && !invitationsQuery.isFetched) {
    return (
      <AuthLayout title="Welcome" subtitle="We're getting things ready.">
        <Skeleton rowCount={3} />
      </AuthLayout>
    );
  }

  const accountActions = (
    <View style={styles.account}>
      <AppText variant="caption" color="textMuted" align="center">
        Signed in as {user?.email}
      </AppText>
      <View style={styles.actions}>
        <SignOutButton variant="text" label="Sign out" />
        <Button
          variant="text"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </View>
  );

  if (invitation) {
    return (
      <JoinInvitation key={invitation.id} invitation={invitation}>
        {accountActions}
      </JoinInvitation>
    );
  }
  return <BusinessSetupForm>{accountActions}</BusinessSetupForm>;
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto', paddingTop: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
