import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { IntegrationCard } from '@/components/integrations/IntegrationCard';
import type { BadgeProps } from '@/components/ui/Badge';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateBusiness } from '@/hooks/useBusiness';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showSuccessToast } from '@/utils/feedback';

const ACTIVE_BADGE: BadgeProps = { label: 'Active', tone: 'success', icon: 'checkmark-circle' };

export function TagManagerCard() {
  const { business } = useMembership();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({ defaultValues: { gtmId: business.gtmId ?? '' } });
  const submitForm = useFormSubmit(form, async (values) => {
    const { gtmId } = await updateBusiness.mutateAsync(values);
    form.reset({ gtmId: gtmId ?? '' });
    Keyboard.dismiss();
    showSuccessToast(gtmId ? 'Container ID saved' : 'Tag Manager is off');
  });

  return (
    <IntegrationCard
      title="Google Tag Manager"
      description="Track ad conversions. Your container loads on the booking page, and gets a generate_lead event for each request."
      icon="pricetag-outline"
      badge={business.gtmId ? ACTIVE_BADGE : undefined}
    >
      <FormTextField
        control={form.control}
        name="gtmId"
        label="Container ID"
        placeholder="GTM-XXXXXXX"
        hint="Leave it empty to turn tracking off."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Save" variant="secondary" onPress={submitForm} />
      <UnsavedChangesGuard control={form.control} />
    </IntegrationCard>
  );
}
