import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SchedulingLinkSheet } from '@/components/scheduling/SchedulingLinkSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useMessageTemplates } from '@/hooks/useMessageTemplates';
import type { Lead, MessageTemplate } from '@/types/api';
import { fillTemplate } from '@/utils/messageTemplates';
import { getFirstName } from '@/utils/text';

interface MessageTemplatePickerProps {
  lead: Lead;
  onPick: (text: string) => void;
}

/** A button that offers the message templates and a scheduling link. */
export function MessageTemplatePicker({ lead, onPick }: MessageTemplatePickerProps) {
  const navigation = useNavigation();
  const templates = useMessageTemplates().data ?? [];
  const [openSheet, setOpenSheet] = useState<'templates' | 'schedulingLink' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function buildTemplateAction({ title, body }: MessageTemplate): SheetAction {
    const text = fillTemplate(body, lead.name);
    return { icon: 'flash-outline', title, subtitle: text, onPress: () => onPick(text) };
  }

  const actions: SheetAction[] = [
    {
      icon: 'calendar-outline',
      tone: 'info',
      title: 'Send a "pick a time" link',
      subtitle: `${getFirstName(lead.name)} chooses from the free times.`,
      onPress: () => setOpenSheet('schedulingLink'),
    },
    ...templates.map(buildTemplateAction),
    {
      icon: 'create-outline',
      tone: 'neutral',
      title: 'Edit saved replies',
      onPress: () => navigation.navigate('MessageTemplates'),
    },
  ];

  return (
    <>
      <IconButton
        icon="flash-outline"
        label="Saved replies"
        onPress={() => setOpenSheet('templates')}
      />
      {openSheet === 'templates' && (
        <ActionSheet title="Saved replies" actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'schedulingLink' && (
        <SchedulingLinkSheet
          lead={lead}
          onLinkCreated={(url) => onPick(`Pick a time that works for you: ${url}`)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
