import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoBookings({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={title}
      message="To add a booking, open a lead and tap Book appointment."
      action={{
        label: 'See your leads',
        onPress: () => navigation.navigate('Tabs', { screen: 'Pipeline' }),
      }}
    />
  );
}
