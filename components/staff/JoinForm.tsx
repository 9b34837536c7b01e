import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAccount } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Invitation, JoinBusinessRequest } from '@/types/api';

interface JoinFormProps extends PropsWithChildren {
  invitation: Invitation;
  onJoin: (request: JoinBusinessRequest) => Promise<unknown>;
}

/** A whole screen that asks an invitee for their name. `children` follow the Join button. */
export function JoinForm({ invitation, onJoin, children }: JoinFormProps) {
  const currentEmail = useAccount().data?.user.email;
  const form = useForm<JoinBusinessRequest>({ defaultValues: { name: '' } });
  const submitForm = useFormSubmit(form, onJoin);

  return (
    <AuthLayout
      title="You're invited"
      subtitle={`Join the team as ${invitation.email} to see your leads and bookings.`}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={invitation.businessName} />}
          title={invitation.businessName}
          subtitle={`Invited by ${invitation.ownerName}`}
        />
      </RowGroup>
      {currentEmail !== undefined && currentEmail !== invitation.email && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={`You're signed in as ${currentEmail}. Joining signs you out of that account.`}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        icon="person-outline"
        placeholder="As customers will see it"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Join" onPress={submitForm} />
      {children}
    </AuthLayout>
  );
}
