import { useState } from 'react';

import { ChangeEmailSheet } from '@/components/account/ChangeEmailSheet';
import { ChangePasswordSheet } from '@/components/account/ChangePasswordSheet';
import { SetPasswordSheet } from '@/components/account/SetPasswordSheet';
import { VerificationBanner } from '@/components/account/VerificationBanner';
import { SignOutSheet } from '@/components/offline/SignOutSheet';
import { MemberNameSheet } from '@/components/staff/MemberNameSheet';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { PlanBadge } from '@/components/subscription/PlanBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import type { RootScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

type SheetName = 'name' | 'email' | 'changePassword' | 'setPassword' | 'signOut';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { user, member, business, isOwner } = useMembership();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <ReadOnlyBanner />
        <VerificationBanner />
        {isOwner && (
          <>
            <SectionHeading title="Business" />
            <RowGroup>
              <ListRow
                icon="ribbon-outline"
                title="Plan"
                badge={<PlanBadge />}
                onPress={() => navigation.navigate('Subscription')}
              />
              <ListRow
                icon="storefront-outline"
                title="Business details"
                subtitle={joinDetails(business.name, business.timezoneName)}
                onPress={() => navigation.navigate('BusinessDetails')}
              />
            </RowGroup>
          </>
        )}

        <SectionHeading title="Account" />
        <RowGroup>
          <ListRow
            icon="person-outline"
            title="Your name"
            subtitle={member.name}
            onPress={member.isReadOnly ? undefined : () => setOpenSheet('name')}
          />
          <ListRow
            icon="mail-outline"
            title="Email"
            subtitle={user.email}
            onPress={() => setOpenSheet('email')}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Password"
            subtitle={user.hasPassword ? 'Choose a new one' : 'Not set. You sign in with a link.'}
            onPress={() => setOpenSheet(user.hasPassword ? 'changePassword' : 'setPassword')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            tone="neutral"
            title="Sign out"
            hasChevron={false}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>

      {openSheet === 'name' && <MemberNameSheet member={member} onClose={closeSheet} />}
      {openSheet === 'email' && <ChangeEmailSheet user={user} onClose={closeSheet} />}
      {openSheet === 'changePassword' && <ChangePasswordSheet user={user} onClose={closeSheet} />}
      {openSheet === 'setPassword' && <SetPasswordSheet email={user.email} onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
