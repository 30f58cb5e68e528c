import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory } from './commands.mjs';

// A Go binary names every linked function by its package's import path.
const DEV_CODE_PATTERN =
  /twofold\/server\/(dev|internal\/[a-z/]+test\.)|miniredis|\/dev\/fault-mode/g;

test('the production server binary contains no development code', () => {
  const binaryPath = path.join(createTemporaryDirectory(), 'twofold');
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/twofold']);

  const binary = readFileSync(binaryPath, 'latin1');

  assert.ok(binary.includes('twofold/server/internal/ledger.'));
  assert.deepEqual([...new Set(binary.match(DEV_CODE_PATTERN))], []);
});
