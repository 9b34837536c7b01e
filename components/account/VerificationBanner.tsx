import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeEmailSheet } from '@/components/account/ChangeEmailSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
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
      <IconBox icon="mail-unread-outline" tone="info" />
      <View style={styles.content}>
        <AppText variant="bodyStrong">Verify your email</AppText>
        <AppText variant="caption" color="textSecondary">
          Open the link we sent to {user.email}.
        </AppText>
        <View style={styles.actions}>
          <Button
            variant="text"
            label="Resend"
            isLoading={resendEmail.isPending}
            onPress={resendLink}
            style={styles.action}
          />
          <Button
            variant="text"
            label="Change email"
            onPress={() => setIsChangingEmail(true)}
            style={styles.action}
          />
        </View>
      </View>
      {isChangingEmail && (
        <ChangeEmailSheet user={user} onClose={() => setIsChangingEmail(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingBottom: 0 },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: { paddingHorizontal: 0 },
});
