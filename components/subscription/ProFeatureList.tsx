import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PRO_FEATURES } from '@/constants/proFeatures';
import type { ProFeature } from '@/navigation/types';

export function ProFeatureList({ firstFeature }: { firstFeature?: ProFeature }) {
  const orderedFeatures = [
    ...PRO_FEATURES.filter(({ feature }) => feature === firstFeature),
    ...PRO_FEATURES.filter(({ feature }) => feature !== firstFeature),
  ];

  return (
    <RowGroup>
      {orderedFeatures.map(({ feature, icon, title, benefit }) => (
        <ListRow key={feature} icon={icon} title={title} subtitle={benefit} />
      ))}
    </RowGroup>
  );
}
