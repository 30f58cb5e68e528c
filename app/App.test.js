import { fireEvent, render, screen } from '@testing-library/react-native';

import { createTestAdapters } from '../test/createTestAdapters';
import { createTestServer } from '../test/createTestServer';
import { App } from './App';

async function renderAfterFailedStart() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  createTestServer();
  const adapters = createTestAdapters();
  await adapters.openDatabase();
  adapters.openDatabase.mockRejectedValueOnce(new Error('disk is full'));
  render(<App adapters={adapters} />);
  await screen.findByText('Twofold couldn’t open');
  return adapters;
}

it('hides the splash screen when the database cannot open', async () => {
  const adapters = await renderAfterFailedStart();

  expect(adapters.system.hideSplashScreen).toHaveBeenCalled();
});

it('opens on Try again after a failed start', async () => {
  await renderAfterFailedStart();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Agree' })).toBeOnTheScreen();
});
