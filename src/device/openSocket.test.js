import { openSocket } from './openSocket';

const url = 'wss://api.twofold.test/events';
const closeNatively = jest.fn();

beforeEach(() => {
  global.WebSocket = jest.fn(() => Object.assign(new EventTarget(), { close: closeNatively }));
});

test('sends the install id as a header', () => {
  openSocket(url, 'install-id');

  expect(WebSocket).toHaveBeenCalledWith(url, null, { headers: { 'X-Install-Id': 'install-id' } });
});

test('closes again when a socket opens after close()', () => {
  const socket = openSocket(url, 'install-id');
  socket.close();

  socket.dispatchEvent(new Event('open'));

  expect(closeNatively).toHaveBeenCalledTimes(2);
});
