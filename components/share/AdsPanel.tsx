import { useNavigation } from '@react-navigation/native';

import { CampaignLinkBuilder } from '@/components/share/CampaignLinkBuilder';
import { CopyableLink } from '@/components/share/CopyableLink';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';

export function AdsPanel({ bookingPageUrl }: { bookingPageUrl: string }) {
  const navigation = useNavigation();
  const { business, isOwner } = useMembership();
  const resultsButton = isOwner && (
    <Button variant="text" label="See results" onPress={() => navigation.navigate('Insights')} />
  );

  return (
    <>
      <CopyableLink label="Booking page address" url={bookingPageUrl} />
      <SectionHeading title="Track a campaign" action={resultsButton} />
      <CampaignLinkBuilder bookingPageUrl={bookingPageUrl} />
      {isOwner && (
        <RowGroup>
          <ListRow
            icon="pricetag-outline"
            title="Google Tag Manager"
            subtitle={business.gtmId ?? 'Count your ad conversions'}
            onPress={() => navigation.navigate('Integrations')}
          />
        </RowGroup>
      )}
    </>
  );
}
