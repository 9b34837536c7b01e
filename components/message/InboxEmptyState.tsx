import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ConversationFilters } from '@/hooks/useConversations';

interface InboxEmptyStateProps {
  filters: ConversationFilters;
  onClearFilters: () => void;
}

export function InboxEmptyState({ filters, onClearFilters }: InboxEmptyStateProps) {
  const navigation = useNavigation();
  const showAllAction = { label: 'Show all conversations', onPress: onClearFilters };

  if (filters.search) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try a name, a phone number or a word from a message."
        action={showAllAction}
      />
    );
  }
  if (filters.isUnread) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="All caught up"
        message="You've read every reply from your customers."
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No conversations yet"
      message="Message a lead, and it goes to them by email. Their replies arrive here."
      action={{
        label: 'See your leads',
        onPress: () => navigation.navigate('Tabs', { screen: 'Pipeline' }),
      }}
    />
  );
}
