import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useQueueEntries } from '@/hooks/useSendQueue';
import { isPendingEntry, isUnsentMessage, type QueueEntry } from '@/services/sendQueue';
import { formatCount } from '@/utils/text';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { signOut } = useSession();
  const unsentSummary = summarizeUnsentEntries(useQueueEntries(useAccount().data?.user.id));

  if (unsentSummary) {
    return (
      <ConfirmSheet
        title="Sign out before sending?"
        message={`You'll lose ${unsentSummary} that this phone hasn't sent yet.`}
        confirmLabel="Discard and sign out"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={signOut}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Saved leads, drafts and reminders are removed from this phone. Your account stays as it is."
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

/** "2 messages and 1 stage change", or an empty string if nothing is unsent. */
function summarizeUnsentEntries(entries: QueueEntry[]): string {
  const messageCount = entries.filter(isUnsentMessage).length;
  const stageChangeCount = entries.filter(
    (entry) => entry.type === 'stageChange' && isPendingEntry(entry),
  ).length;
  return [
    messageCount > 0 && formatCount(messageCount, 'message'),
    stageChangeCount > 0 && formatCount(stageChangeCount, 'stage change'),
  ]
    .filter(Boolean)
    .join(' and ');
}
