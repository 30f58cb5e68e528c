import { createTestServices } from '../../../test/createTestServices';

let services;
let adapters;

beforeEach(async () => {
  ({ services, adapters } = await createTestServices());
  services.history.playTurn({ id: 'first', audioUri: 'file:///first.mp3' });
});

test('stops the playing turn when another one starts', () => {
  services.history.playTurn({ id: 'second', audioUri: 'file:///second.mp3' });

  expect(adapters.player.listPlayingUris()).toEqual(['file:///second.mp3']);
});

test('stops when the phone locks', () => {
  adapters.appState.emit('inactive');

  expect(adapters.player.listPlayingUris()).toEqual([]);
});

test('clears the playing turn when its audio ends', () => {
  adapters.player.endPlayback();

  expect(services.history.playbackStore.getState().playingTurnId).toBeNull();
});

test('shows an error when the audio cannot be played', () => {
  adapters.player.endPlayback({ hasFailed: true });

  expect(services.toastStore.getState().toast.messageKey).toBe('errors.audio_unavailable');
});
