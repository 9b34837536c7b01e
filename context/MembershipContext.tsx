import { createContext, useState, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { Account, Business, Member } from '@/types/api';

/** An account that belongs to a business. */
type Membership = Account & { member: Member; business: Business };

export function isMembership(account: Account | undefined): account is Membership {
  return Boolean(account?.member && account.business);
}

const MembershipContext = createContext<Membership | null>(null);

export function MembershipProvider({
  account,
  children,
}: PropsWithChildren<{ account?: Account }>) {
  // The last value outlives sign-out, because an open sheet renders once more before it unmounts.
  const [membership, setMembership] = useState<Membership | null>(null);
  if (isMembership(account) && account !== membership) setMembership(account);

  return <MembershipContext value={membership}>{children}</MembershipContext>;
}

export function useMembership(): Membership & { isOwner: boolean } {
  const membership = useRequiredContext(MembershipContext, 'MembershipProvider');
  return { ...membership, isOwner: membership.member.role === 'owner' };
}

/** Returns the business's time zone, in which every time is displayed. */
export function useTimeZone(): string {
  return useMembership().business.timezone;
}
