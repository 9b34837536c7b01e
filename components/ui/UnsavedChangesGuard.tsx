import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';

/** Asks before the screen closes with edits in its form. A submit handler may close it freely. */
export function UnsavedChangesGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
