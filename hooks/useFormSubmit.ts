import { useRef } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/services/api/apiError';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/feedback';

/**
 * Returns the submit handler of `form`. The server owns the validation rules: its field errors
 * are shown beside their fields, and any other error above the SubmitButton.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const isSubmitting = useRef(false);

  async function submitOrShowErrors(values: Values) {
    try {
      await submitValues(values);
      playSuccessHaptic();
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      setFormErrors(form, error);
      playErrorHaptic();
    }
  }

  return async () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    form.clearErrors();
    await form.handleSubmit(submitOrShowErrors)();
    isSubmitting.current = false;
  };
}

function setFormErrors<Values extends FieldValues>(form: UseFormReturn<Values>, error: Error) {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    (entry): entry is [Path<Values>, string] => get(form.getValues(), entry[0]) !== undefined,
  );
  if (fieldErrors.length === 0) form.setError('root', { message: error.message });

  fieldErrors.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
}
