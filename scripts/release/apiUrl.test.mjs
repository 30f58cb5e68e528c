import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDirectory, runExpo } from './commands.mjs';

for (const apiUrl of ['', 'https://', 'http://api.twofold.example', 'api.twofold.example']) {
  test(`a release export refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    assert.throws(
      () => runExpo(['export', '--output-dir', createTemporaryDirectory()], { apiUrl }),
      /needs EXPO_PUBLIC_API_URL to be the server's https address/,
    );
  });
}
