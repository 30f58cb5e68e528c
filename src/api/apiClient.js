import createClient from 'openapi-fetch';

import errorCodes from '../generated/errorCodes.json';
import { runWithTimeout, TimeoutError } from '../utils/runWithTimeout';
import { ApiError } from './ApiError';

/** @typedef {import('../generated/api').components['schemas']} Schemas */
/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

const DEFAULT_TIMEOUT_MS = 15_000;

function throwTransportError(error) {
  throw new ApiError(error instanceof TimeoutError ? 'timeout' : 'network_error', error.message);
}

function createFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

/**
 * A failed call rejects with an ApiError.
 * @param {{baseUrl: string, installId: string}} options
 */
export function createApiClient({ baseUrl, installId }) {
  const headers = { 'X-Install-Id': installId };
  /** @type {import('openapi-fetch').Client<import('../generated/api').paths>} */
  const client = createClient({ baseUrl, headers });

  async function sendRequest(method, path, options = {}) {
    const { id, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const { data, error, response } = await runWithTimeout(
      (requestSignal) =>
        client.request(method, path, { params: { path: { id } }, body, signal: requestSignal }),
      { timeoutMs, signal },
    ).catch(throwTransportError);

    if (data !== undefined) return data;
    if (errorCodes.includes(error?.code)) throw new ApiError(error.code, error.message);
    // A proxy's answer, such as an HTML page with status 502.
    throw new ApiError('service_unavailable', `${method} ${path}: status ${response.status}`);
  }

  return {
    /** Completes the TCP and TLS handshakes ahead of an upload. A failure is left to the upload. */
    openConnection: () => Promise.allSettled([sendRequest('GET', '/healthz')]),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => sendRequest('GET', '/account'),

    /**
     * @param {string|null} storedCode Is returned as long as it belongs to this account.
     * @returns {Promise<Schemas['RecoveryCode']>}
     */
    createRecoveryCode: (storedCode) =>
      sendRequest('POST', '/account/recovery-code', {
        body: storedCode ? { recoveryCode: storedCode } : undefined,
      }),

    /** @returns {Promise<Schemas['Account']>} */
    restoreAccount: (recoveryCode) =>
      sendRequest('POST', '/account/restore', { body: { recoveryCode } }),

    /**
     * @param {Schemas['TurnUpload']} upload
     * @param {{signal: AbortSignal, timeoutMs: number}} options
     * @returns {Promise<Schemas['TurnResult']>}
     */
    createTurn: (upload, options) =>
      sendRequest('POST', '/turn', { ...options, body: createFormData(upload) }),

    /** @returns {Promise<Schemas['TurnStatus']>} */
    getTurn: (id) => sendRequest('GET', '/turns/{id}', { id }),

    /** @returns {Promise<Schemas['Balance']>} */
    cancelTurn: (id) => sendRequest('POST', '/turns/{id}/cancel', { id }),

    /** The address and headers with which the files adapter downloads a turn's `audioUrl`. */
    getAudioRequest: (audioUrl) => ({ url: `${baseUrl}${audioUrl}`, headers }),

    /** @returns {Promise<Schemas['Pack'][]>} */
    listPacks: () => sendRequest('GET', '/packs'),

    /** @returns {Promise<Schemas['Purchase'][]>} */
    listPurchases: () => sendRequest('GET', '/purchases'),

    /** @returns {Promise<Schemas['Purchase']>} */
    getPurchase: (id) => sendRequest('GET', '/purchases/{id}', { id }),

    /**
     * @param {Schemas['PurchaseRequest']} body
     * @returns {Promise<Schemas['PurchaseResult']>}
     */
    createPurchase: (body) => sendRequest('POST', '/purchases', { body }),
  };
}
