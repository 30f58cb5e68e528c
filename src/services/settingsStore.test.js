import { createTestAdapters } from '../../test/createTestAdapters';
import { createServices } from './createServices';

function createAdaptersInLanguage(languageCode) {
  const adapters = createTestAdapters();
  adapters.system.getLocales = () => [{ languageCode, languageTag: languageCode }];
  return adapters;
}

it.each([
  ['en', 'en', 'es'],
  ['th', 'th', 'en'],
  ['zh', 'zh-Hans', 'en'],
  ['iw', 'he', 'en'],
  ['is', 'en', 'es'],
])('defaults a device in %s to the pair %s and %s', async (languageCode, langA, langB) => {
  const { settingsStore } = await createServices(createAdaptersInLanguage(languageCode));

  expect(settingsStore.getState()).toMatchObject({ langA, langB });
});

it('keeps a change across a relaunch', async () => {
  const adapters = createTestAdapters();
  const { settingsStore } = await createServices(adapters);
  await settingsStore.getState().updateSettings({ cleanupDays: 7 });

  const relaunched = await createServices(adapters);

  expect(relaunched.settingsStore.getState().cleanupDays).toBe(7);
});

it('shows an error when a change cannot be stored', async () => {
  const { database, settingsStore, toastStore } = await createServices(createTestAdapters());
  jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('disk is full'));

  await settingsStore.getState().updateSettings({ consentAt: null });

  expect(toastStore.getState().toast.messageKey).toBe('errors.storage');
});
