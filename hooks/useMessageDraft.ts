import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useMembership } from '@/context/MembershipContext';
import { buildUserStorageKey } from '@/services/userStorage';

/** Returns the current user's unsent text for a lead, which survives closing the app. */
export function useMessageDraft(leadId: string) {
  const storageKey = buildUserStorageKey(useMembership().user.id, `draft:${leadId}`);
  // undefined until the stored draft has been read or the user has typed.
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then((storedDraft) =>
      setDraft((typedDraft) => typedDraft ?? storedDraft ?? ''),
    );
  }, [storageKey]);

  function saveDraft(text: string) {
    setDraft(text);
    void (text ? AsyncStorage.setItem(storageKey, text) : AsyncStorage.removeItem(storageKey));
  }

  return { draft: draft ?? '', saveDraft };
}
