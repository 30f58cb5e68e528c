/**
 * Returns a function that calls one of the dev server's /dev routes for this install's account,
 * such as `requestDevRoute('PUT', '/dev/balance', {balanceSec: 0})`, and resolves the JSON body.
 *
 * @param {Pick<import('../src/device/types').Adapters, 'apiBaseUrl' | 'secureStore'>} adapters
 * @returns {(method: string, path: string, body?: object) => Promise<object | null>}
 */
export function createDevRouteClient({ apiBaseUrl, secureStore }) {
  return async function requestDevRoute(method, path, body) {
    const response = await fetch(apiBaseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'X-Install-Id': await secureStore.getItem('installId'),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  };
}
