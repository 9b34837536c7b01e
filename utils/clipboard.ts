import { setStringAsync } from 'expo-clipboard';

import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

export async function copyText(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  playSuccessHaptic();
  showSuccessToast(confirmation);
}
