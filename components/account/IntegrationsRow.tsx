import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useMembership } from '@/context/MembershipContext';

export function IntegrationsRow() {
  const navigation = useNavigation();
  const { member, isOwner } = useMembership();
  const needsReconnect = member.calendarStatus === 'reconnect_required';

  return (
    <ListRow
      icon="extension-puzzle-outline"
      title="Integrations"
      subtitle={isOwner ? 'Calendar, Tag Manager' : 'Google Calendar'}
      badge={needsReconnect && <Badge tone="warning" label="Reconnect" />}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}
