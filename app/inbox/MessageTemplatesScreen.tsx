import { useState } from 'react';

import { MessageTemplateCard } from '@/components/message/MessageTemplateCard';
import { MessageTemplateSheet } from '@/components/message/MessageTemplateSheet';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useMessageTemplates } from '@/hooks/useMessageTemplates';

const USAGE_HINT = 'Write an answer once, then use it from the lightning bolt in any conversation.';

export function MessageTemplatesScreen() {
  const { isReadOnly } = useMembership().member;
  const query = useMessageTemplates();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen header={<StackHeader title="Saved replies" />}>
      <QueryContent query={query}>
        {(templates) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReadOnlyBanner />
            {templates.length === 0 && (
              <EmptyState icon="flash-outline" title="No saved replies" message={USAGE_HINT} />
            )}
            {templates.length > 0 && !isReadOnly && (
              <Banner tone="primary" icon="flash" message={USAGE_HINT} />
            )}
            {templates.map((template) => (
              <MessageTemplateCard key={template.id} template={template} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
      {!isReadOnly && (
        <ScreenFooter>
          <Button icon="add" label="New saved reply" onPress={() => setIsCreating(true)} />
        </ScreenFooter>
      )}
      {isCreating && <MessageTemplateSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
