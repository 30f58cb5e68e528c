const INITIAL_BALANCE_SEC = 600;

/** A route returns this to answer with the API's error body. */
export function createErrorResponse(status, code) {
  return Response.json({ code, message: `scripted ${code}` }, { status });
}

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () => reject(new Error('fetch failed: aborted'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
  });
}

async function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/')) return Object.fromEntries(await request.formData());
  return request.body ? request.json() : undefined;
}

/**
 * Replaces `fetch` with scripted routes. Each route is a Jest mock that receives `{id, body}`
 * and returns a JSON value or a Response; a rejection is a network failure.
 */
export function createTestServer() {
  let balanceVersion = 0;
  const createBalance = (balanceSec) => ({ balanceSec, balanceVersion: (balanceVersion += 1) });

  const routes = {
    'GET /healthz': jest.fn(async () => ({ status: 'ok' })),
    'GET /account': jest.fn(async () => ({
      ...createBalance(INITIAL_BALANCE_SEC),
      updatedAt: new Date().toISOString(),
      supportId: '4H8R-T2WC',
    })),
    'POST /turn': jest.fn(async ({ body }) => ({
      ...createBalance(INITIAL_BALANCE_SEC - 3),
      sourceText: `text in ${body.sourceLang}`,
      translatedText: `text in ${body.targetLang}`,
      chargedSec: 3,
      audioUrl: body.outputMode === 'text' ? null : `/turns/${body.turnId}/audio`,
    })),
    'GET /turns/{id}': jest.fn(async () => ({
      state: 'settled',
      audioState: 'ready',
      chargedSec: 3,
    })),
    'POST /turns/{id}/cancel': jest.fn(async () => createBalance(INITIAL_BALANCE_SEC)),
    'GET /packs': jest.fn(async () => []),
    'GET /purchases': jest.fn(async () => []),
  };

  async function handleRequest(request) {
    const { pathname } = new URL(request.url);
    const [id] = pathname.match(/[0-9a-f-]{36}/) ?? [];
    const route = routes[`${request.method} ${pathname.replace(id, '{id}')}`];
    const result = await route({ id, body: await readBody(request), headers: request.headers });
    return result instanceof Response ? result : Response.json(result);
  }

  global.fetch = (request) => Promise.race([handleRequest(request), waitForAbort(request.signal)]);
  return routes;
}
