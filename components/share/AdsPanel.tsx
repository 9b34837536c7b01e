import { useNavigation } from '@react-navigation/native';

import { CampaignLinkBuilder } from '@/components/share/CampaignLinkBuilder';
import { CopyableLink } from '@/components/share/CopyableLink';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';

export function AdsPanel({ bookingPageUrl }: { bookingPageUrl: string }) {
  const navigation = useNavigation();
  const { business, isOwner } = useMembership();
  return (
    <>
      <CopyableLink label="Booking page address" url={bookingPageUrl} />
      <SectionHeading title="Track a campaign" />
      <CampaignLinkBuilder bookingPageUrl={bookingPageUrl} />
      {isOwner && (
        <RowGroup>
          <ListRow
            icon="bar-chart-outline"
            title="Insights"
            subtitle="Requests and bookings by campaign"
            onPress={() => navigation.navigate('Insights')}
          />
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
