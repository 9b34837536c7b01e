import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthPrompt } from '@/components/auth/AuthPrompt';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { PASSWORD_INPUT_PROPS } from '@/constants/inputProps';
import { spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/useAuthentication';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { MagicLinkPurpose, RootScreenProps } from '@/navigation/types';
import type { LoginRequest } from '@/types/api';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const form = useForm<LoginRequest>({ defaultValues: { email: '', password: '' } });
  const submitForm = useFormSubmit(form, signIn.mutateAsync);

  function openMagicLink(purpose: MagicLinkPurpose) {
    navigation.navigate('MagicLink', { purpose, email: form.getValues('email') });
  }

  return (
    <AuthLayout title="Welcome back" subtitle="Sign in to see who's asking for a quote.">
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label="Forgot password?"
        onPress={() => openMagicLink('passwordReset')}
        style={styles.forgotPassword}
      />
      <SubmitButton control={form.control} label="Sign in" onPress={submitForm} />
      <Button
        variant="secondary"
        icon="link-outline"
        label="Email me a sign-in link"
        onPress={() => openMagicLink('signIn')}
      />
      <AuthPrompt
        question="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.md, marginBottom: -spacing.xs },
});
