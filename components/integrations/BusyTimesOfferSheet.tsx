import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUpdateCalendarConnection } from '@/hooks/useCalendarConnection';

export function BusyTimesOfferSheet({ onClose }: { onClose: () => void }) {
  const updateConnection = useUpdateCalendarConnection({ isErrorShownInline: true });

  return (
    <ConfirmSheet
      title="Calendar connected"
      message="Block your busy times too? Slots that clash with your other events won't be offered. Porchlight doesn't read their titles or notes."
      confirmLabel="Block busy times"
      cancelLabel="Not now"
      onConfirm={() => updateConnection.mutateAsync({ shouldBlockBusyTimes: true })}
      onClose={onClose}
    />
  );
}
