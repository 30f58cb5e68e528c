import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createTemporaryDirectory, RELEASE_API_URL, runExpo } from './commands.mjs';

const MAX_BUNDLE_BYTES = 5_500_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|test)\/|\.test\.js$|\/(expo-dev-[a-z]+|react-native-web)\//;

const outputDirectory = createTemporaryDirectory();
const readOutput = (file) => readFileSync(path.join(outputDirectory, file));

runExpo(['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory]);
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));
const assets = Object.values(JSON.parse(readOutput('assetmap.json')));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} export`, () => {
    const bundle = readOutput(fileMetadata[platform].bundle);
    const { sources, sourcesContent } = JSON.parse(
      readOutput(`${fileMetadata[platform].bundle}.map`),
    );

    test('contains the app and no development code', () => {
      assert.ok(sources.includes('/app/App.js'));
      assert.deepEqual(
        sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    test('contains the configured API address', () => {
      assert.ok(bundle.includes(RELEASE_API_URL));
    });

    test('has a Hermes bundle under 5.5 MB', (context) => {
      context.diagnostic(`${bundle.length} bytes`);
      assert.ok(bundle.length < MAX_BUNDLE_BYTES);
    });

    test('ships only the fonts that the app imports by name', () => {
      const appSource = sourcesContent
        .filter((_, index) => /^\/(app|src)\//.test(sources[index]))
        .join('\n');
      const fontNames = assets
        .filter(({ type }) => ['otf', 'ttf'].includes(type))
        .map(({ name }) => name);

      assert.ok(fontNames.length > 0);
      assert.deepEqual(
        fontNames.filter((name) => !appSource.includes(name)),
        [],
      );
    });
  });
}
