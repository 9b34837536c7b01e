import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchQrCodePng } from '@/services/api/form';

export function useShareQrCode(url: string, filename: string) {
  const { sharing } = useServices();
  return useMutation({
    // The server draws the image: on iOS, react-native-svg exports only at the on-screen size.
    mutationFn: async () =>
      sharing.shareFile({ filename, mimeType: 'image/png', bytes: await fetchQrCodePng(url) }),
  });
}
