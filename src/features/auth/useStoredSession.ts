import { useEffect, useState } from 'react';

import { setApiUrl } from '@/api/client';
import { clearQueryCache } from '@/api/queryClient';
import { answerQuestion } from '@/components/confirmation';
import { useServices } from '@/services/ServicesProvider';
import { addSessionEndListener, useSessionStore } from '@/stores/session';

/** Loads the stored token, and erases the user's data from the phone when the session ends. Returns true once loaded. */
export function useStoredSession(): boolean {
  const { apiUrl, tokenStorage, files, notifications, crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    tokenStorage
      .load()
      .then((token) => useSessionStore.setState({ token }), crashReporter.reportError)
      .finally(() => setIsRestored(true));

    return addSessionEndListener(() => {
      answerQuestion(false);
      const erasures = [tokenStorage.clear(), clearQueryCache(), files.clearCache(), notifications.dismissAll()];
      Promise.all(erasures).catch(crashReporter.reportError);
    });
  }, [apiUrl, tokenStorage, files, notifications, crashReporter]);

  return isRestored;
}
