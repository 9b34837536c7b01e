import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthPrompt } from '@/components/auth/AuthPrompt';
import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { spacing } from '@/constants/theme';
import { useSignUp } from '@/hooks/useAuthentication';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RootScreenProps } from '@/navigation/types';
import type { SignupRequest } from '@/types/api';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const signUp = useSignUp();
  const form = useForm<SignupRequest>({ defaultValues: { email: '', password: '' } });
  const submitForm = useFormSubmit(form, signUp.mutateAsync);

  function openMagicLink() {
    navigation.navigate('MagicLink', { purpose: 'signIn', email: form.getValues('email') });
  }

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Your quote form can be live in two minutes. It's free, with no card needed."
      hasBackButton
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        control={form.control}
        label="Create account"
        onPress={submitForm}
        style={styles.submitButton}
      />
      <Button
        variant="secondary"
        icon="link-outline"
        label="Email me a link instead"
        onPress={openMagicLink}
      />
      <AuthPrompt question="Already have an account?" label="Sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.sm },
});
