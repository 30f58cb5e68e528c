import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { startAppLifecycle } from '../services/appLifecycle';
import { createServices } from '../services/createServices';
import { fontAssets } from '../theme/fonts';

async function loadApp(adapters) {
  try {
    const [services] = await Promise.all([createServices(adapters), loadAsync(fontAssets)]);
    return { services };
  } catch (error) {
    console.error('Startup failed', error);
    return { error };
  }
}

/**
 * Loads the fonts and the services behind the splash screen, then starts the app lifecycle.
 * @param {import('../device/types').Adapters} adapters
 */
export function useStartup(adapters) {
  const [result, setResult] = useState(null);
  // Held in state, because Fast Refresh reruns effects and the database must open only once.
  const [startup, setStartup] = useState(() => loadApp(adapters));

  useEffect(() => {
    startup.then(setResult);
  }, [startup]);

  useEffect(() => {
    if (result) adapters.system.hideSplashScreen();
    return result?.services && startAppLifecycle(result.services);
  }, [adapters, result]);

  function retryStartup() {
    setResult(null);
    setStartup(loadApp(adapters));
  }

  return { services: result?.services, hasFailed: Boolean(result?.error), retryStartup };
}
