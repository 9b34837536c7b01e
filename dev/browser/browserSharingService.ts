import { setStringAsync } from 'expo-clipboard';

import type { SharingService } from '@/services/sharing';
import { showSuccessToast } from '@/utils/feedback';

export const browserSharingService: SharingService = {
  async shareText(text) {
    await setStringAsync(text);
    showSuccessToast('Copied. On a phone, the share sheet opens.');
  },

  async shareFile({ filename, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = filename;
    link.click();
  },
};
