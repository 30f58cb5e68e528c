import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { startAppLifecycle } from '../services/appLifecycle';
import { createServices } from '../services/createServices';
import { fontAssets } from '../theme/fonts';

/**
 * Loads the fonts and the services behind the splash screen, then starts the app lifecycle.
 * @param {import('../device/types').Adapters} adapters
 */
export function useStartup(adapters) {
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    Promise.all([createServices(adapters), loadAsync(fontAssets)]).then(
      ([services]) => setResult({ services }),
      (error) => {
        console.error(`Startup attempt ${attemptCount} failed`, error);
        setResult({ error });
      },
    );
  }, [adapters, attemptCount]);

  useEffect(() => {
    if (result) adapters.system.hideSplashScreen();
    return result?.services && startAppLifecycle(result.services);
  }, [adapters, result]);

  function retryStartup() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { services: result?.services, hasFailed: Boolean(result?.error), retryStartup };
}
