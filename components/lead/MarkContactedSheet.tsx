import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useChangeStage } from '@/hooks/useSendQueue';
import type { Lead } from '@/types/api';
import { getFirstName } from '@/utils/text';

interface MarkContactedSheetProps {
  lead: Lead;
  onClose: () => void;
}

export function MarkContactedSheet({ lead, onClose }: MarkContactedSheetProps) {
  const changeStage = useChangeStage();
  return (
    <ConfirmSheet
      title={`Did you reach ${getFirstName(lead.name)}?`}
      message="If you did, move this lead out of New so it stops showing as waiting."
      confirmLabel="Mark as contacted"
      cancelLabel="Not yet"
      onConfirm={() => changeStage(lead, 'contacted')}
      onClose={onClose}
    />
  );
}
