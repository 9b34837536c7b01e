import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeEmailSheet } from '@/components/account/ChangeEmailSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useAccount, useResendVerificationEmail } from '@/hooks/useAccount';
import { showSuccessToast } from '@/utils/feedback';

/** Asks the user to verify their email address. Renders nothing once they have. */
export function VerificationBanner() {
  const user = useAccount().data?.user;
  const resendEmail = useResendVerificationEmail();
  const [isChangingEmail, setIsChangingEmail] = useState(false);

  if (!user || user.isEmailVerified) return null;

  function resendLink() {
    resendEmail.mutate(undefined, { onSuccess: () => showSuccessToast('New link sent') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">Verify your email</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {user.email}
        </AppText>
      </View>
      <Button
        variant="text"
        label="Resend"
        isLoading={resendEmail.isPending}
        onPress={resendLink}
      />
      <IconButton
        variant="tinted"
        icon="create-outline"
        label="Change email"
        onPress={() => setIsChangingEmail(true)}
      />
      {isChangingEmail && (
        <ChangeEmailSheet user={user} onClose={() => setIsChangingEmail(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
