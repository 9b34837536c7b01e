import type { PropsWithChildren } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';
import { useResetToHome } from '@/hooks/useResetToHome';

interface LinkErrorLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** An AuthLayout that ends with a button to the home screen, since a link may start the app. */
export function LinkErrorLayout({ title, subtitle, children }: LinkErrorLayoutProps) {
  const resetToHome = useResetToHome();
  return (
    <AuthLayout title={title} subtitle={subtitle}>
      {children}
      <Button variant="secondary" label="Close" onPress={() => resetToHome()} />
    </AuthLayout>
  );
}
