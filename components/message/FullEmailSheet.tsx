import { LinkedText } from '@/components/message/LinkedText';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useMessageFullText } from '@/hooks/useMessages';
import { unwrapLines } from '@/utils/thread';

interface FullEmailSheetProps {
  messageId: string;
  onClose: () => void;
}

export function FullEmailSheet({ messageId, onClose }: FullEmailSheetProps) {
  const query = useMessageFullText(messageId);
  return (
    <Sheet title="Full email" onClose={onClose}>
      {query.data ? (
        <LinkedText text={unwrapLines(query.data.text)} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
