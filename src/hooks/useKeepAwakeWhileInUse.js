import { useEffect } from 'react';

import { useServices } from './useServices';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Keeps the screen on until the conversation has been idle for five minutes. */
export function useKeepAwakeWhileInUse() {
  const { adapters, conversation } = useServices();

  useEffect(() => {
    let idleTimer = null;

    function allowSleep() {
      clearTimeout(idleTimer);
      idleTimer = null;
      adapters.system.setKeepAwake(false);
    }

    function restartIdleTimer() {
      if (idleTimer === null) adapters.system.setKeepAwake(true);
      clearTimeout(idleTimer);
      idleTimer = setTimeout(allowSleep, IDLE_TIMEOUT_MS);
    }

    restartIdleTimer();
    const unsubscribe = conversation.store.subscribe(restartIdleTimer);
    return () => {
      unsubscribe();
      allowSleep();
    };
  }, [adapters, conversation]);
}
