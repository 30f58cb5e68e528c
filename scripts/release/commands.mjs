import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const RELEASE_API_URL = 'https://api.twofold.example';

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'twofold-release-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI. On failure, throws an error whose message includes its stderr. */
export function runExpo(args, { apiUrl = RELEASE_API_URL, cwd } = {}) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  execFileSync('expo', args, { cwd, env, stdio: 'pipe' });
}
