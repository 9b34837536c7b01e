import { Button, type ButtonProps } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useSendMagicLink } from '@/hooks/useAuthentication';
import type { MagicLinkRequest } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

interface EmailLinkButtonProps extends MagicLinkRequest, Pick<ButtonProps, 'label' | 'variant'> {
  onSent?: () => void;
}

/** Emails a magic link to `email`. */
export function EmailLinkButton({ email, purpose, onSent, ...buttonProps }: EmailLinkButtonProps) {
  const sendMagicLink = useSendMagicLink();

  function handleSuccess() {
    showSuccessToast(`Link sent to ${email}. Open it on this phone.`);
    onSent?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        isLoading={sendMagicLink.isPending}
        onPress={() => sendMagicLink.mutate({ email, purpose }, { onSuccess: handleSuccess })}
      />
      <FieldError message={sendMagicLink.error?.message} />
    </>
  );
}
