import type { PropsWithChildren } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';

export interface FormContentProps<Values extends FieldValues> extends PropsWithChildren {
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
}

/** The body of a screen that edits a form: its fields, a submit footer and the discard prompt. */
export function FormContent<Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
  children,
}: FormContentProps<Values>) {
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        <SubmitButton control={control} label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
      <UnsavedChangesGuard control={control} />
    </>
  );
}
