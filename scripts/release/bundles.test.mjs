import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createTemporaryDirectory, RELEASE_API_URL, runExpo } from './commands.mjs';

const MAX_BUNDLE_BYTES = 5_500_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|test)\/|\.test\.js$|\/(expo-dev-[a-z]+|react-native-web)\//;

function exportApp(flags) {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', '--output-dir', outputDirectory, ...flags]);
  const readFile = (file) => readFileSync(path.join(outputDirectory, file));
  const { fileMetadata } = JSON.parse(readFile('metadata.json'));
  return {
    listAssets: () => Object.values(JSON.parse(readFile('assetmap.json'))),
    readBundle: (platform) => readFile(fileMetadata[platform].bundle),
    readSourceMap: (platform) => JSON.parse(readFile(`${fileMetadata[platform].bundle}.map`)),
  };
}

const defaultExport = exportApp(['--dump-assetmap']);
// A separate export, because source maps take debug information out of the bundle and shrink it.
const sourceMapExport = exportApp(['--source-maps']);

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} export`, () => {
    const bundle = defaultExport.readBundle(platform);
    const { sources, sourcesContent } = sourceMapExport.readSourceMap(platform);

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
      const fontNames = defaultExport
        .listAssets()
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
