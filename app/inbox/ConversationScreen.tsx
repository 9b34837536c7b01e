import { ConversationContent } from '@/components/message/ConversationContent';
import { ConversationHeader } from '@/components/message/ConversationHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePrefetchThread } from '@/hooks/useConversations';
import { useLead } from '@/hooks/useLeadQueries';
import type { RootScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/api/apiError';

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>) {
  const query = useLead(route.params.leadId);
  usePrefetchThread(route.params.leadId);
  const header =
    query.data && !hasErrorCode(query.error, 'not_found') ? (
      <ConversationHeader lead={query.data} />
    ) : (
      <StackHeader title="Conversation" />
    );

  return (
    <Screen header={header}>
      {/* A notification can change leadId. The key keeps a draft from moving to that lead. */}
      <QueryContent query={query}>
        {(lead) => <ConversationContent key={lead.id} lead={lead} />}
      </QueryContent>
    </Screen>
  );
}
