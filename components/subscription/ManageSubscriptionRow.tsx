import { useMutation } from '@tanstack/react-query';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import type { Store } from '@/types/api';
import { STORE_NAMES } from '@/utils/subscription';

/** Opens the subscription settings of `store`, if it is this device's store. */
export function ManageSubscriptionRow({ store }: { store: Store }) {
  const { billing } = useServices();
  const openSettings = useMutation({ mutationFn: billing.openSubscriptionSettings });

  return (
    <ListRow
      icon="card-outline"
      title="Manage subscription"
      subtitle={`Change payment or cancel in your ${STORE_NAMES[store]} account`}
      onPress={store === billing.store ? () => openSettings.mutate() : undefined}
    />
  );
}
