import { maybeCompleteAuthSession } from 'expo-web-browser';

import { API_URL } from '@/config/environment';
import { httpClient } from '@/services/api/httpClient';

export function prepareBrowserPreview(): void {
  // API_URL holds the address for phones. The browser uses the host that served the page.
  const apiUrl = new URL(API_URL);
  apiUrl.hostname = window.location.hostname;
  httpClient.defaults.baseURL = apiUrl.origin;

  // On a phone, a multiline TextInput grows with its text.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');

  // In a browser, an OAuth redirect loads the app in a popup, which must report to its opener.
  maybeCompleteAuthSession();
}
