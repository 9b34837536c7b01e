import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardChangesSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard changes?"
      message="What you changed here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
