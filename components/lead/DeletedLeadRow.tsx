import { differenceInDays } from 'date-fns';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRestoreLead } from '@/hooks/useLeadMutations';
import type { Lead } from '@/types/api';
import { formatCount } from '@/utils/text';

const RETENTION_DAYS = 30;

export function DeletedLeadRow({ lead }: { lead: Lead }) {
  const now = useCurrentTime();
  const restoration = useRestoreLead();
  const remainingDayCount = RETENTION_DAYS - differenceInDays(now, lead.deletedAt ?? now);

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={lead.name} tone="neutral" />}
        title={lead.name}
        subtitle={`${formatCount(remainingDayCount, 'day')} left`}
        trailing={
          <Button
            variant="text"
            label="Restore"
            isLoading={restoration.isPending && restoration.variables === lead.id}
            onPress={() => restoration.mutate(lead.id)}
          />
        }
      />
    </RowGroup>
  );
}
