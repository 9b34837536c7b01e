import { useState } from 'react';

import { FailedMessagesSheet } from '@/components/offline/FailedMessagesSheet';
import { Banner } from '@/components/ui/Banner';
import { useQueuedMessages } from '@/hooks/useSendQueue';
import type { QueuedMessage } from '@/services/sendQueue';
import { formatCount } from '@/utils/text';

/** Keeps refused messages reachable, even when their lead has been deleted or reassigned. */
export function FailedMessagesBanner() {
  const messages = useQueuedMessages().queuedMessages.filter(({ failureReason }) => failureReason);
  return messages.length > 0 && <BannerWithSheet messages={messages} />;
}

function BannerWithSheet({ messages }: { messages: QueuedMessage[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        message={`${formatCount(messages.length, 'message')} couldn't be sent`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FailedMessagesSheet messages={messages} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
