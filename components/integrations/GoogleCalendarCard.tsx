import { useState } from 'react';

import { BusyTimesSwitch } from '@/components/integrations/BusyTimesSwitch';
import { IntegrationCard } from '@/components/integrations/IntegrationCard';
import type { BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useMembership } from '@/context/MembershipContext';
import { useDisconnectCalendar } from '@/hooks/useCalendarConnection';
import type { CalendarConnection, CalendarStatus } from '@/types/api';

const STATUS_BADGES: Partial<Record<CalendarStatus, BadgeProps>> = {
  connected: { label: 'Connected', tone: 'success', icon: 'checkmark-circle' },
  reconnect_required: { label: 'Not syncing', tone: 'warning', icon: 'alert-circle' },
};

interface GoogleCalendarCardProps {
  connection: CalendarConnection;
  isConnecting: boolean;
  onConnect: () => void;
}

export function GoogleCalendarCard({
  connection,
  isConnecting,
  onConnect,
}: GoogleCalendarCardProps) {
  const { isReadOnly } = useMembership().member;
  const disconnectCalendar = useDisconnectCalendar();
  const [isConfirmingDisconnect, setIsConfirmingDisconnect] = useState(false);
  const { isConfigured, status } = connection;
  const canConnect = isConfigured && status !== 'connected' && !isReadOnly;

  return (
    <IntegrationCard
      title="Google Calendar"
      description="Your bookings show up in your own calendar, and follow every move and cancellation."
      icon="logo-google"
      badge={STATUS_BADGES[status]}
    >
      {!isConfigured && (
        <Banner
          icon="information-circle-outline"
          message="Google Calendar isn't set up yet. Ask whoever runs your Porchlight server to turn it on."
        />
      )}
      {status === 'reconnect_required' && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message="Porchlight has lost access to your calendar. Your bookings are safe, and will sync once you reconnect."
        />
      )}
      {status === 'connected' && (
        <BusyTimesSwitch value={connection.shouldBlockBusyTimes} isDisabled={isReadOnly} />
      )}
      {canConnect && (
        <Button
          label={status === 'reconnect_required' ? 'Reconnect' : 'Connect Google Calendar'}
          isLoading={isConnecting}
          onPress={onConnect}
        />
      )}
      {status !== 'disconnected' && (
        <Button
          label="Disconnect"
          variant="secondary"
          onPress={() => setIsConfirmingDisconnect(true)}
        />
      )}
      {isConfirmingDisconnect && (
        <ConfirmSheet
          title="Disconnect Google Calendar?"
          message="Bookings already in your calendar stay there, but they will no longer be updated."
          confirmLabel="Disconnect calendar"
          isDestructive
          onConfirm={disconnectCalendar.mutateAsync}
          onClose={() => setIsConfirmingDisconnect(false)}
        />
      )}
    </IntegrationCard>
  );
}
