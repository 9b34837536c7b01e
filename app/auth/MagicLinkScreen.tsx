import { useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EmailField } from '@/components/auth/EmailField';
import { MagicLinkConfirmation } from '@/components/auth/MagicLinkConfirmation';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSendMagicLink } from '@/hooks/useAuthentication';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { MagicLinkPurpose, RootScreenProps } from '@/navigation/types';
import type { MagicLinkRequest } from '@/types/api';

const HEADINGS: Record<MagicLinkPurpose, { title: string; subtitle: string }> = {
  signIn: {
    title: 'Skip the password',
    subtitle: "We'll email you a link that signs you in. New here? It creates your account too.",
  },
  passwordReset: {
    title: 'Reset your password',
    subtitle: "We'll email you a link to choose a new one.",
  },
};

export function MagicLinkScreen({ route }: RootScreenProps<'MagicLink'>) {
  const { purpose, email = '' } = route.params;
  const sendMagicLink = useSendMagicLink();
  const form = useForm<MagicLinkRequest>({ defaultValues: { email, purpose } });
  const submitForm = useFormSubmit(form, sendMagicLink.mutateAsync);

  if (sendMagicLink.isSuccess) {
    return (
      <MagicLinkConfirmation
        request={sendMagicLink.variables}
        onChangeEmail={sendMagicLink.reset}
      />
    );
  }
  return (
    <AuthLayout {...HEADINGS[purpose]} hasBackButton>
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoFocus={email === ''}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Send link" onPress={submitForm} />
    </AuthLayout>
  );
}
