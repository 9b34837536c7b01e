import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ArchiveLeadSheet } from '@/components/lead/ArchiveLeadSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useMembership } from '@/context/MembershipContext';
import { useLeadBookings } from '@/hooks/useBookings';
import {
  useArchiveLead,
  useDeleteLead,
  useRestoreLead,
  useUnarchiveLead,
} from '@/hooks/useLeadMutations';
import type { ArchiveLeadRequest, Lead } from '@/types/api';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

export function LeadMenu({ lead }: { lead: Lead }) {
  const leadId = lead.id;
  const navigation = useNavigation();
  const { isOwner } = useMembership();
  const bookings = useLeadBookings(leadId).data;
  const { mutate: archiveLead, isPending: isArchiving } = useArchiveLead();
  const { mutate: unarchiveLead } = useUnarchiveLead();
  const { mutate: deleteLead, isPending: isDeleting } = useDeleteLead();
  const { mutate: restoreLead } = useRestoreLead();
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function goBackWithUndo(message: string, undoChange: (leadId: string) => void) {
    playSuccessHaptic();
    showSuccessToast(message, { label: 'Undo', onPress: () => undoChange(leadId) });
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleArchive(request: ArchiveLeadRequest) {
    const onSuccess = () => goBackWithUndo('Lead archived', unarchiveLead);
    archiveLead({ ...request, leadId }, { onSuccess });
  }

  function handleDelete() {
    deleteLead(leadId, { onSuccess: () => goBackWithUndo('Lead deleted', restoreLead) });
  }

  const actions: (SheetAction | false)[] = [
    {
      icon: 'create-outline',
      title: 'Edit details',
      onPress: () => navigation.navigate('EditLead', { leadId }),
    },
    !lead.archivedAt && {
      icon: 'archive-outline',
      title: 'Archive',
      onPress: () => setOpenSheet('archive'),
    },
    isOwner && {
      icon: 'trash-outline',
      tone: 'danger',
      title: 'Delete',
      // Undo does not restore bookings, so a lead that may have any needs a confirmation.
      onPress: bookings?.length === 0 ? handleDelete : () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Lead menu"
        isDisabled={isArchiving || isDeleting}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={lead.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'archive' && (
        <ArchiveLeadSheet lead={lead} onArchive={handleArchive} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title="Delete this lead?"
          message={`Its bookings will be dismissed, and restoring the lead won't bring them back. ${formatDismissalNotice(lead)}`}
          confirmLabel="Delete lead"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function formatDismissalNotice({ email }: Lead): string {
  return email
    ? 'The customer gets an email about any upcoming one.'
    : "The customer has no email, so they won't be told.";
}
