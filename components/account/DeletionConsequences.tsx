import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Account } from '@/types/api';

export function DeletionConsequences({
  account: { user, member, business },
}: {
  account: Account;
}) {
  const isOwner = member?.role === 'owner';

  return (
    <RowGroup>
      <ListRow
        icon="person-remove-outline"
        tone="neutral"
        title="Your sign-in is erased"
        subtitle={user.email}
      />
      {business && isOwner && (
        <ListRow
          icon="storefront-outline"
          tone="neutral"
          title="Your business is erased too"
          subtitle={`Every lead, message, photo and booking of ${business.name}`}
        />
      )}
      {isOwner && (
        <ListRow
          icon="qr-code-outline"
          tone="neutral"
          title="Your form and QR code stop working"
          subtitle="Customers with a booking aren't told"
        />
      )}
      {isOwner && (
        <ListRow
          icon="people-outline"
          tone="neutral"
          title="Your staff lose access"
          subtitle="They're signed out at once"
        />
      )}
      {business && !isOwner && (
        <ListRow
          icon="exit-outline"
          tone="neutral"
          title={`You leave ${business.name}`}
          subtitle="Your leads go back to the owner. Your bookings stay."
        />
      )}
    </RowGroup>
  );
}
