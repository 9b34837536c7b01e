import { useState } from 'react';

import { ConversationRow } from '@/components/message/ConversationRow';
import { InboxEmptyState } from '@/components/message/InboxEmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useConversations, useUnreadCount } from '@/hooks/useConversations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];

export function InboxScreen() {
  const now = useCurrentTime();
  const unreadCount = useUnreadCount();
  const [segment, setSegment] = useState('all');
  // null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedSearch(searchText ?? '');
  // Unset filters are undefined, so that the query key equals that of the prefetched inbox.
  const filters = { isUnread: segment === 'unread' || undefined, search: search || undefined };
  const query = useConversations(filters);

  function clearFilters() {
    setSegment('all');
    setSearchText(null);
  }

  const searchButton =
    searchText === null ? (
      <IconButton
        icon="search-outline"
        label="Search conversations"
        onPress={() => setSearchText('')}
      />
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />
    );
  const header = (
    <TabHeader
      title="Inbox"
      overline={unreadCount > 0 ? `${unreadCount} unread` : 'No unread replies'}
      actions={searchButton}
    >
      {searchText !== null && (
        <SearchField
          autoFocus
          placeholder="Customer or message"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <SegmentedControl
        label="Conversations"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <PagedList
        key={segment}
        query={query}
        rowGap={0}
        emptyState={<InboxEmptyState filters={filters} onClearFilters={clearFilters} />}
        renderItem={(conversation, index) => (
          <ConversationRow
            conversation={conversation}
            now={now}
            isFirst={index === 0}
            isLast={conversation.id === query.data?.at(-1)?.id}
          />
        )}
      />
    </Screen>
  );
}
