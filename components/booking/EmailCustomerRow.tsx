import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { BookingCustomer } from '@/utils/bookingText';
import { getFirstName } from '@/utils/text';

interface EmailCustomerRowProps {
  customer: BookingCustomer;
  isNewBooking?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function EmailCustomerRow({
  customer,
  isNewBooking,
  ...switchProps
}: EmailCustomerRowProps) {
  const firstName = getFirstName(customer.name);
  if (!customer.hasEmail) {
    return (
      <ListRow
        icon="chatbox-ellipses-outline"
        tone="warning"
        title={`${firstName} has no email address`}
        subtitle="You can send a text afterward."
      />
    );
  }
  return (
    <SwitchRow
      {...switchProps}
      icon="mail-outline"
      title={`Email ${firstName}`}
      subtitle={isNewBooking ? 'Includes a calendar invite.' : 'Includes a calendar update.'}
    />
  );
}
