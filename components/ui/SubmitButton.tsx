import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';

interface SubmitButtonProps<Values extends FieldValues> extends ButtonProps {
  control: Control<Values>;
}

/** A form's submit button, below the error that belongs to no single field. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values>) {
  const { errors, isSubmitting } = useFormState({ control });
  const message = errors.root?.message;
  return (
    <>
      {message !== undefined && <Banner tone="danger" icon="alert-circle" message={message} />}
      <Button {...buttonProps} isLoading={isSubmitting} />
    </>
  );
}
