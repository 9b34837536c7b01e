import { useForm } from 'react-hook-form';

import { DeletionConsequences } from '@/components/account/DeletionConsequences';
import { SubscriptionWarning } from '@/components/account/SubscriptionWarning';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAccount, useDeleteAccount } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RootScreenProps } from '@/navigation/types';
import type { Account, DeleteAccountRequest } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const accountQuery = useAccount();
  const deleteAccount = useDeleteAccount();
  const form = useForm<DeleteAccountRequest>({ defaultValues: { confirmation: '' } });
  const submitForm = useFormSubmit(form, async (request) => {
    await deleteAccount.mutateAsync(request);
    showSuccessToast('Your account was deleted');
  });

  function renderForm(account: Account) {
    const isOwner = account.member?.role === 'owner';
    return (
      <>
        <ScrollContent>
          <Banner tone="danger" icon="warning" message="This can't be undone." />
          {isOwner && <SubscriptionWarning onPress={() => navigation.navigate('Subscription')} />}
          <DeletionConsequences account={account} />
          {isOwner && (
            <FormTextField
              control={form.control}
              name="confirmation"
              label='Type "DELETE" to confirm'
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        </ScrollContent>
        <ScreenFooter>
          <SubmitButton
            control={form.control}
            variant="danger"
            label={isOwner ? 'Delete account and business' : 'Delete my account'}
            onPress={submitForm}
          />
        </ScreenFooter>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title="Delete account" />}>
      <QueryContent query={accountQuery}>{renderForm}</QueryContent>
    </Screen>
  );
}
