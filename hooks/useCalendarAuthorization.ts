import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useConnectCalendar } from '@/hooks/useCalendarConnection';
import type { StackParamList } from '@/navigation/types';
import { startCalendarAuthorization } from '@/services/api/calendar';
import type { CalendarConnection } from '@/types/api';
import { showErrorToast } from '@/utils/feedback';

type AuthorizationResponse = StackParamList['Integrations'];

/**
 * Runs Google's OAuth flow. Its response arrives as the result of the auth session, or as
 * `linkedResponse` when the redirect opens the app. Android delivers both.
 */
export function useCalendarAuthorization(
  linkedResponse: AuthorizationResponse,
  onConnected: (connection: CalendarConnection) => void,
) {
  const connectCalendar = useConnectCalendar();
  const handledStates = useRef(new Set<string>());

  function handleResponse({ code, state }: AuthorizationResponse = {}) {
    if (!state || handledStates.current.has(state)) return;
    handledStates.current.add(state);
    if (code) connectCalendar.mutate({ code, state }, { onSuccess: onConnected });
    else showErrorToast("Google didn't give access, so your calendar isn't connected.");
  }

  const handleLinkedResponse = useEffectEvent(handleResponse);
  useEffect(() => handleLinkedResponse(linkedResponse), [linkedResponse]);

  const authSession = useMutation({ mutationFn: openConsentPage });

  return {
    startAuthorization: () => authSession.mutate(undefined, { onSuccess: handleResponse }),
    isAuthorizing: authSession.isPending || connectCalendar.isPending,
  };
}

/** Resolves to undefined when the user closes the browser. */
async function openConsentPage(): Promise<AuthorizationResponse> {
  const { url } = await startCalendarAuthorization();
  const result = await openAuthSessionAsync(url, createURL('integrations'));
  if (result.type !== 'success') return undefined;
  return Object.fromEntries(new URL(result.url).searchParams);
}
