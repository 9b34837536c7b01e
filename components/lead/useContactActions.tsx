import { useState } from 'react';

import { MarkContactedSheet } from '@/components/lead/MarkContactedSheet';
import { useMembership } from '@/context/MembershipContext';
import type { Lead } from '@/types/api';
import { openDialer, openSmsComposer } from '@/utils/externalApps';

/**
 * Calls or texts `lead`. The caller renders `contactedPrompt`, which then offers to mark a New lead
 * as contacted. It is a sheet because a toast would expire during the call.
 */
export function useContactActions(lead: Lead) {
  const { member } = useMembership();
  // An id rather than a boolean, because FlashList reuses a row's state for other leads.
  const [contactedLeadId, setContactedLeadId] = useState<string | null>(null);
  const canMarkContacted = lead.stage === 'new' && !lead.archivedAt && !member.isReadOnly;

  async function contactLead(openApp: (phone: string) => Promise<boolean>) {
    const didOpen = lead.phone !== null && (await openApp(lead.phone));
    if (didOpen && canMarkContacted) setContactedLeadId(lead.id);
  }

  return {
    callLead: () => contactLead(openDialer),
    textLead: () => contactLead(openSmsComposer),
    contactedPrompt: contactedLeadId === lead.id && (
      <MarkContactedSheet lead={lead} onClose={() => setContactedLeadId(null)} />
    ),
  };
}
