import { useMutation } from '@tanstack/react-query';

import { leadQueryKeys, reminderQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { completeReminder, fetchReminders, setReminder } from '@/services/api/reminders';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

export function useReminders() {
  return usePagedQuery({
    queryKey: reminderQueryKeys.list(),
    fetchPage: (cursor) => fetchReminders({ cursor }),
  });
}

export function useSetReminder(leadId: string) {
  return useMutation({
    mutationFn: (dueAt: string) => setReminder(leadId, { dueAt }),
    onSuccess: useInvalidateQueries(reminderQueryKeys.all, leadQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useCompleteReminder() {
  const invalidateQueries = useInvalidateQueries(reminderQueryKeys.all, leadQueryKeys.all);

  return useMutation({
    mutationFn: completeReminder,
    onSuccess: () => {
      invalidateQueries();
      playSuccessHaptic();
      showSuccessToast('Reminder done');
    },
  });
}
