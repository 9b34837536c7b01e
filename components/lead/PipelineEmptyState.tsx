import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { STAGE_APPEARANCE, STAGES } from '@/constants/stages';
import { useMembership } from '@/context/MembershipContext';
import type { LeadCounts, Stage } from '@/types/api';

const NO_LEADS_STATE = { icon: 'mail-open-outline', title: 'No leads yet' } as const;
const STAGE_EMPTY_STATES: Record<Stage, EmptyStateProps> = {
  new: {
    icon: 'sparkles-outline',
    title: 'All caught up',
    message: "New requests land here the moment they're sent.",
  },
  contacted: {
    icon: 'chatbubble-ellipses-outline',
    title: 'Nobody to hear back from',
    message: 'A lead moves here when you send your first message.',
  },
  followup: {
    icon: 'alarm-outline',
    title: 'Nobody to follow up',
    message: "Move a quiet lead here, and you'll get a reminder in two days.",
  },
  booked: {
    icon: 'calendar-outline',
    title: 'No booked leads',
    message: 'A lead moves here when you book their appointment.',
  },
};

interface PipelineEmptyStateProps {
  stage: Stage;
  counts: LeadCounts | undefined;
  onSelectStage: (stage: Stage) => void;
}

export function PipelineEmptyState({ stage, counts, onSelectStage }: PipelineEmptyStateProps) {
  const navigation = useNavigation();
  const { isOwner } = useMembership();
  const nonEmptyStage = STAGES.find((otherStage) => otherStage !== stage && counts?.[otherStage]);
  const hasNoLeads = counts !== undefined && !nonEmptyStage;

  if (hasNoLeads && !isOwner) {
    return (
      <EmptyState
        {...NO_LEADS_STATE}
        message="Leads land here the moment they're assigned to you."
      />
    );
  }

  if (hasNoLeads) {
    return (
      <EmptyState
        {...NO_LEADS_STATE}
        message="Put your link where customers will see it, and their requests land here."
        hasCompactIcon={false}
        action={{
          label: 'Share your form',
          icon: 'share-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Share' }),
        }}
      />
    );
  }

  const action: ButtonProps | undefined = nonEmptyStage && {
    label: `See ${STAGE_APPEARANCE[nonEmptyStage].label} leads`,
    variant: 'secondary',
    onPress: () => onSelectStage(nonEmptyStage),
  };
  return <EmptyState {...STAGE_EMPTY_STATES[stage]} action={action} hasCompactIcon={false} />;
}
