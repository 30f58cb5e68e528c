import { existsSync } from 'node:fs';
import path from 'node:path';

// Override these to run several suites on one machine at the same time.
const {
  E2E_API_PORT = '8190',
  E2E_WEB_PORT = '8191',
  E2E_DATABASE_NAME = 'twofold_e2e',
  E2E_EXPORT_DIRECTORY = 'dev/dist',
  E2E_RESULTS_DIRECTORY = 'test-results',
} = process.env;

export const apiUrl = new URL(`http://127.0.0.1:${E2E_API_PORT}`);
export const webUrl = new URL(`http://127.0.0.1:${E2E_WEB_PORT}`);
export const exportDirectory = path.resolve(E2E_EXPORT_DIRECTORY);
export const resultsDirectory = path.resolve(E2E_RESULTS_DIRECTORY);

/** Set E2E_SKIP_EXPORT=1 to serve the export that `exportDirectory` already holds. */
export const shouldSkipExport = process.env.E2E_SKIP_EXPORT === '1';

/** Returns the address of the suite's own database, on the server that DATABASE_URL names. */
export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/${E2E_DATABASE_NAME}`;
  return url.href;
}

/** Returns `undefined` if no Chromium is installed, which selects Playwright's own. */
export function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
}
