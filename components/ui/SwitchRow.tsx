import { AppSwitch, type AppSwitchProps } from '@/components/ui/AppSwitch';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Omit<AppSwitchProps, 'label'>;

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<AppSwitch label={title} {...switchProps} />}
    />
  );
}
