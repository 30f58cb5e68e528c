import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '../api/apiClient';
import { getOwnerLocale } from '../i18n/createI18n';
import { createAccountRepository } from '../storage/accountRepository';
import { prepareDatabase } from '../storage/database';
import { createSettingsRepository } from '../storage/settingsRepository';
import { createAccountQuery } from './accountQuery';
import { createAccountStore } from './accountStore';
import { createConversationService } from './conversation/conversationService';
import { createHistoryService } from './history/historyService';
import { loadInstallId } from './installId';
import { createNetworkStore } from './networkStore';
import { createPurchaseService } from './purchases/purchaseService';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

/** @typedef {Awaited<ReturnType<typeof createServices>>} Services */

/**
 * Opens local storage and wires the services once. It makes no network call.
 * @param {import('../device/types').Adapters} adapters
 */
export async function createServices(adapters) {
  const [installId, database] = await Promise.all([
    loadInstallId(adapters),
    adapters.openDatabase().then(prepareDatabase),
  ]);
  const deviceLocales = adapters.system.getLocales();
  const toastStore = createToastStore();
  const [settingsStore, accountStore] = await Promise.all([
    createSettingsStore({
      settingsRepository: createSettingsRepository(database),
      toastStore,
      deviceLocales,
    }),
    createAccountStore({ accountRepository: createAccountRepository(database), toastStore }),
  ]);
  const api = createApiClient({ baseUrl: adapters.apiBaseUrl, installId });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: 1 } } });

  const core = {
    adapters,
    installId,
    database,
    api,
    queryClient,
    toastStore,
    settingsStore,
    accountStore,
    accountQuery: createAccountQuery({ api, accountStore, queryClient }),
    networkStore: createNetworkStore(adapters),
    /** The BCP-47 tag for Intl's date and price formats. */
    formatLocale: getOwnerLocale(deviceLocales).languageTag,
  };
  const history = createHistoryService(core);

  return {
    ...core,
    history,
    conversation: createConversationService({ ...core, history }),
    purchases: createPurchaseService(core),
  };
}
