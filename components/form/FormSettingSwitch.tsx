import type { ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateBusiness } from '@/hooks/useBusiness';
import { showErrorToast } from '@/utils/feedback';

interface FormSettingSwitchProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  setting: 'isAcknowledgementEnabled' | 'isPhotoUploadEnabled';
}

/** Saves `setting` on each toggle, and switches back if the save fails. */
export function FormSettingSwitch({ setting, ...rowProps }: FormSettingSwitchProps) {
  const { business } = useMembership();
  const { mutate, isPending, variables } = useUpdateBusiness();
  const pendingValue = isPending ? variables[setting] : undefined;

  function saveSetting(value: boolean) {
    mutate({ [setting]: value }, { onError: (error) => showErrorToast(error.message) });
  }

  return (
    <SwitchRow {...rowProps} value={pendingValue ?? business[setting]} onChange={saveSetting} />
  );
}
