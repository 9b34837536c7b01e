import { AttachmentList } from '@/components/attachment/AttachmentList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRequestPhotos } from '@/hooks/useLeadQueries';

/** A section with the photos sent with the quote request. Renders nothing when there are none. */
export function RequestPhotos({ leadId }: { leadId: string }) {
  const photos = useRequestPhotos(leadId).data ?? [];
  if (photos.length === 0) return null;
  return (
    <>
      <SectionHeading title="Photos" count={photos.length} />
      <AttachmentList attachments={photos} />
    </>
  );
}
