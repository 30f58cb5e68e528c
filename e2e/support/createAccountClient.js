import { apiUrl } from './environment';

/**
 * Reads and changes an account on the dev server, also while the page is offline.
 *
 * @param {import('@playwright/test').APIRequestContext} request
 * @param {() => string | Promise<string>} readInstallId
 */
export function createAccountClient(request, readInstallId) {
  async function requestRoute(method, path, body) {
    const response = await request.fetch(apiUrl.origin + path, {
      method,
      headers: { 'X-Install-Id': await readInstallId() },
      data: body,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }

  return {
    requestRoute,
    getBalanceSec: async () => (await requestRoute('GET', '/account')).balanceSec,
    setBalanceSec: (balanceSec) => requestRoute('PUT', '/dev/balance', { balanceSec }),
    setFaultMode: (faultMode) => requestRoute('PUT', '/dev/fault-mode', { faultMode }),
  };
}
