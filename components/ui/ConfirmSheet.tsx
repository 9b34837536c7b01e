import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { playSuccessHaptic } from '@/utils/feedback';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => {
      playSuccessHaptic();
      onClose();
    },
    meta: { isErrorShownInline: true },
  });

  const footer = (
    <>
      {confirmation.error && (
        <Banner tone="danger" icon="alert-circle" message={confirmation.error.message} />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
