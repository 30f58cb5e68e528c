import { focusManager, onlineManager } from '@tanstack/react-query';

/**
 * Owns what happens on launch, foreground, background and reconnect. It starts after the first
 * screen has rendered, so that none of this work delays it.
 * @param {import('./createServices').Services} services
 * @returns {() => void} Stops listening.
 */
export function startAppLifecycle(services) {
  const { adapters, networkStore, accountQuery, conversation, history, purchases } = services;

  function synchronizeWithServer() {
    accountQuery.refreshAccount();
    conversation.resumeTransfers();
    purchases.syncPurchases();
    purchases.connectEvents();
  }

  function handleForeground() {
    focusManager.setFocused(true);
    networkStore.getState().refreshConnectivity();
    synchronizeWithServer();
    history.runCleanup({ openConversationId: conversation.getOpenConversationId() });
  }

  function handleBackground() {
    focusManager.setFocused(false);
    purchases.disconnectEvents();
  }

  function handleAppState(state) {
    if (state === 'active') {
      handleForeground();
      return;
    }
    // iOS reports a lock or a call as `inactive` first, and audio must stop at once.
    conversation.stopAudio();
    history.stopPlayback();
    if (state === 'background') handleBackground();
  }

  function handleConnectivity({ isOnline }, previous) {
    onlineManager.setOnline(isOnline);
    const hasReconnected = isOnline && !previous.isOnline;
    if (hasReconnected && adapters.appState.getState() !== 'background') synchronizeWithServer();
  }

  const unsubscribers = [
    adapters.appState.subscribe(handleAppState),
    networkStore.getState().watchConnectivity(),
    networkStore.subscribe(handleConnectivity),
  ];
  onlineManager.setOnline(networkStore.getState().isOnline);
  conversation.deleteTemporaryAudio();
  handleForeground();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    handleBackground();
  };
}
