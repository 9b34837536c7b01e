import { Linking, Platform } from 'react-native';

import { showErrorToast } from '@/utils/feedback';

/** Resolves to whether an app opened. Shows `failureMessage` if no app can handle `url`. */
async function openExternalApp(url: string, failureMessage: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects when the user cancels its call prompt, which is not a failure.
    if (!(await Linking.canOpenURL(url))) showErrorToast(failureMessage);
    return false;
  }
}

/** Removes the grouping, an extension, and the trunk prefix in `+44 (0)20…`. */
function extractDialString(phone: string): string {
  return phone
    .replace(/[a-z#].*/i, '')
    .replace(/^(\+\d+) ?\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
}

export function openDialer(phone: string): Promise<boolean> {
  return openExternalApp(`tel:${extractDialString(phone)}`, "This device can't make calls.");
}

export function openSmsComposer(phone: string, body?: string): Promise<boolean> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
  return openExternalApp(
    `sms:${extractDialString(phone)}${query}`,
    "This device can't send texts.",
  );
}

export function openMaps(address: string): Promise<boolean> {
  const prefix = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';
  return openExternalApp(prefix + encodeURIComponent(address), 'No maps app is installed.');
}
