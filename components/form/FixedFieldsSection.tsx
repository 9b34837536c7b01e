import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

const FIXED_FIELD_ROWS: ListRowProps[] = [
  { icon: 'person-outline', title: 'Name', subtitle: 'Required' },
  { icon: 'call-outline', title: 'Email and phone', subtitle: 'At least one is required' },
];

export function FixedFieldsSection() {
  return (
    <>
      <SectionHeading title="Always asked" />
      <RowGroup>
        {FIXED_FIELD_ROWS.map((row) => (
          <ListRow
            key={row.title}
            {...row}
            tone="neutral"
            trailing={<Icon name="lock-closed" size={16} color="textMuted" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
