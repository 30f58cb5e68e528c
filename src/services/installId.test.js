import { createTestAdapters } from '../../test/createTestAdapters';
import { loadInstallId } from './installId';

it('returns the same id on every launch', async () => {
  const adapters = createTestAdapters();
  const expected = await loadInstallId(adapters);

  expect(await loadInstallId(adapters)).toBe(expected);
});

it('keeps the stored id when a read throws', async () => {
  const adapters = createTestAdapters();
  const expected = await loadInstallId(adapters);
  adapters.secureStore.getItem.mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(loadInstallId(adapters)).rejects.toThrow('keychain is locked');

  expect(await loadInstallId(adapters)).toBe(expected);
});
