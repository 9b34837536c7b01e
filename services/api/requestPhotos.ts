import { httpClient } from '@/services/api/httpClient';
import type { Attachment, RequestPhotoPage } from '@/types/api';

export async function fetchRequestPhotos(leadId: string): Promise<Attachment[]> {
  return (await httpClient.get<RequestPhotoPage>(`/leads/${leadId}/photos`)).data.items;
}
