import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './createPhone';

// expo-audio's browser player drops the promise of play(), which rejects if a pause follows at once.
const INTERRUPTED_PLAYBACK_MESSAGE = 'The play() request was interrupted';

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  // Chromium rereads this file, and plays it from its start, whenever the microphone is opened.
  microphoneFile: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), `twofold-${browserName}-`));
      await provide(path.join(directory, 'microphone.wav'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ launchOptions, microphoneFile }, provide) => {
      const args = [
        ...launchOptions.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphoneFile}%noloop`,
      ];
      await provide({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],

  /** `selectAudio(file)` sets what later recordings hear: a file in e2e/fixtures, or an absolute path. */
  microphone: [
    async ({ microphoneFile }, provide) => {
      const selectAudio = (file) =>
        copyFile(path.resolve(__dirname, '../fixtures', file), microphoneFile);
      await selectAudio('english-short.wav');
      await provide({ selectAudio });
    },
    { auto: true },
  ],

  /** The phone around `page`. An uncaught error in the app fails the test. */
  phone: async ({ page, request, safeAreaInsets }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => {
      if (!error.message.includes(INTERRUPTED_PLAYBACK_MESSAGE)) uncaughtErrors.push(error);
    });
    await provide(await createPhone({ page, request, safeAreaInsets }));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Another install with its own storage. Its page is `secondPhone.page`. */
  secondPhone: async ({ browser, request, safeAreaInsets }, provide) => {
    const context = await browser.newContext();
    await provide(await createPhone({ page: await context.newPage(), request, safeAreaInsets }));
    await context.close();
  },

  account: ({ phone }, provide) => provide(phone.account),
});
