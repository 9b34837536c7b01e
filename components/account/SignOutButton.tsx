import { useState } from 'react';

import { SignOutSheet } from '@/components/offline/SignOutSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';

export function SignOutButton(buttonProps: Omit<ButtonProps, 'onPress'>) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
