import { useState } from 'react';

import { AdsPanel } from '@/components/share/AdsPanel';
import { ShareableLink } from '@/components/share/ShareableLink';
import { WebsitePanel } from '@/components/share/WebsitePanel';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/context/MembershipContext';
import { useQuoteForm } from '@/hooks/useQuoteForm';
import type { TabScreenProps } from '@/navigation/types';
import type { ChoiceOption } from '@/types/choice';

type Channel = 'link' | 'website' | 'ads';

const CHANNEL_OPTIONS: ChoiceOption<Channel>[] = [
  { value: 'link', label: 'Link and QR' },
  { value: 'website', label: 'Website' },
  { value: 'ads', label: 'Ads' },
];

export function ShareScreen({ navigation }: TabScreenProps<'Share'>) {
  const { business, isOwner } = useMembership();
  const quoteForm = useQuoteForm();
  const [channel, setChannel] = useState<Channel>('link');

  const editButton = isOwner && (
    <IconButton
      icon="create-outline"
      label="Edit form"
      onPress={() => navigation.navigate('FormEditor')}
    />
  );
  const header = (
    <TabHeader overline="Get more requests" title="Share" actions={editButton}>
      <SegmentedControl
        label="Where to share"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={setChannel}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={quoteForm}>
        {({ shareUrl, embedSnippet, bookingPageUrl }) => (
          <ScrollContent key={channel} onRefresh={quoteForm.refetch}>
            {channel === 'link' && (
              <ShareableLink
                label="Your link"
                url={shareUrl}
                qrCodeFilename={`${business.slug}-qr.png`}
              />
            )}
            {channel === 'website' && <WebsitePanel embedSnippet={embedSnippet} />}
            {channel === 'ads' && <AdsPanel bookingPageUrl={bookingPageUrl} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
