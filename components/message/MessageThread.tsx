import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DaySeparator } from '@/components/message/DaySeparator';
import { MessageBubble } from '@/components/message/MessageBubble';
import { ThreadStart } from '@/components/message/ThreadStart';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useMarkReadWhileVisible, useThread } from '@/hooks/useMessages';
import type { Lead } from '@/types/api';
import { getLocalDate } from '@/utils/localDates';
import type { ThreadMessage } from '@/utils/thread';

// A reply scrolls into view unless the user has scrolled further than this into the history.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** The list is inverted, so it opens at the newest message and stays there above the keyboard. */
export function MessageThread({ lead }: { lead: Lead }) {
  const timeZone = useTimeZone();
  const listRef = useRef<FlatList>(null);
  const { query, messages } = useThread(lead.id);
  const newestQueuedId = messages.find(({ isQueued }) => isQueued)?.id;

  useMarkReadWhileVisible(lead.id, messages);

  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  function loadEarlierMessages() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  function renderMessage(message: ThreadMessage, index: number) {
    const previousInstant = messages[index + 1]?.sentAt ?? lead.createdAt;
    const startsDay =
      getLocalDate(message.sentAt, timeZone) !== getLocalDate(previousInstant, timeZone);
    return (
      <View>
        {startsDay && <DaySeparator instant={message.sentAt} />}
        <MessageBubble lead={lead} message={message} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item, index }) => renderMessage(item, index)}
      ListFooterComponent={<ThreadStart lead={lead} query={query} />}
      onEndReached={loadEarlierMessages}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Inverted: flex-end is the top of the screen, and paddingTop is above the composer.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
