import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import plist from '@expo/plist';
import { createTemporaryDirectory, runExpo } from './commands.mjs';

const LOCALES = ['en', 'es', 'ja', 'zh-Hans', 'ko', 'fr', 'de', 'pt'];

// Prebuild edits package.json and writes ios/ and android/, so it runs in a copy.
const projectDirectory = createTemporaryDirectory();
for (const name of ['package.json', 'app.config.js', 'assets']) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });

const readProjectFile = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');

/** Returns the npm packages whose native code Expo links into the project in `cwd`. */
function listLinkedPackages(cwd) {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync('expo-modules-autolinking', [command, '--platform', 'android', '--json'], {
        cwd,
      }),
    );
  return [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
}

/** Applies Gradle's rule: a permission from any manifest is kept unless one removes it. */
function mergePermissions(manifests) {
  const tags = [...manifests.join().matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)];
  const removedNames = tags
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  const names = new Set(tags.map(([, name]) => name));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

describe('Info.plist', () => {
  const infoPlist = plist.default.parse(readProjectFile('ios/Twofold/Info.plist'));

  test('allows only portrait', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('asks only for the microphone', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSMicrophoneUsageDescription']);
  });

  test('has a microphone text for every interface language', () => {
    for (const locale of LOCALES) {
      const strings = readProjectFile(`ios/Twofold/Supporting/${locale}.lproj/InfoPlist.strings`);
      assert.match(strings, /NSMicrophoneUsageDescription"? = ".*Twofold/);
    }
  });

  test('has no background mode', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  test('allows no cleartext traffic', () => {
    assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false });
  });

  test('keeps the layout left-to-right', () => {
    assert.equal(infoPlist.ExpoLocalization_supportsRTL, false);
  });
});

describe('AndroidManifest.xml', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('allows only portrait', () => {
    assert.match(manifest, /android:screenOrientation="portrait"/);
  });

  test("keeps only the permissions in use after merging the libraries' manifests", () => {
    const libraryManifests = listLinkedPackages('.')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(file))
      .map(readProjectFile);

    assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('declares no background service', () => {
    assert.doesNotMatch(manifest, /<service/);
  });

  test('allows no cleartext traffic', () => {
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"|networkSecurityConfig/);
  });

  test('keeps the layout left-to-right', () => {
    const strings = readProjectFile('android/app/src/main/res/values/strings.xml');
    assert.match(strings, /"ExpoLocalization_supportsRTL"[^>]*>false</);
  });
});

test('the development build links every native package of the release build', () => {
  const devPackages = listLinkedPackages('dev');

  assert.deepEqual(
    listLinkedPackages('.').filter((name) => !devPackages.includes(name)),
    [],
  );
});
