import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('rejects a failed read, so that it is not mistaken for an absent key', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('installId')).rejects.toThrow('not allowed');
});

test('writes items that stay readable while the phone is locked', async () => {
  await secureStore.setItem('installId', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('installId', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
