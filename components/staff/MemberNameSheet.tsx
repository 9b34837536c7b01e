import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateMember } from '@/hooks/useMembers';
import type { Member } from '@/types/api';

interface MemberNameSheetProps {
  member: Member;
  onClose: () => void;
}

export function MemberNameSheet({ member, onClose }: MemberNameSheetProps) {
  const updateMember = useUpdateMember(member.id);
  const form = useForm({ defaultValues: { name: member.name } });
  const submitForm = useFormSubmit(form, (values) =>
    updateMember.mutateAsync(values, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title="Change name"
      control={form.control}
      submitLabel="Save name"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
