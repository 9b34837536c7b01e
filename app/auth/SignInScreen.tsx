import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/constants/inputProps';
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
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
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
      <View style={styles.signUpPrompt}>
        <AppText color="textMuted">New here?</AppText>
        <Button
          variant="text"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.md, marginBottom: -spacing.xs },
  signUpPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
  },
});
