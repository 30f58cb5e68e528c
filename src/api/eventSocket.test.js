import { createTestSocket } from '../../test/doubles/createTestSocket';
import { createEventSocket } from './eventSocket';

const openSocket = jest.fn(createTestSocket);
const onEvent = jest.fn();
let eventSocket;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  eventSocket = createEventSocket({
    baseUrl: 'https://api.twofold.test',
    installId: 'install-1',
    openSocket,
    onOpen: jest.fn(),
    onEvent,
  });
  eventSocket.connect();
});

afterEach(() => {
  eventSocket.disconnect();
  Math.random.mockRestore();
});

const getLatestSocket = () => openSocket.mock.results.at(-1).value;

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

test('opens /events with the install id outside the URL', () => {
  expect(openSocket).toHaveBeenCalledWith('wss://api.twofold.test/events', 'install-1');
});

test('opens one socket for repeated connect calls', () => {
  eventSocket.connect();

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('doubles the reconnect delay up to 30 s', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a stable connection', () => {
  measureReconnectDelayMs();
  getLatestSocket().emitOpen();
  jest.advanceTimersByTime(10_000);

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('keeps backing off when a socket closes straight after opening', () => {
  measureReconnectDelayMs();
  getLatestSocket().emitOpen();

  expect(measureReconnectDelayMs()).toBe(2000);
});

test('replaces a scheduled reconnect with an immediate one on connect', () => {
  getLatestSocket().emitClose();

  eventSocket.connect();

  expect(openSocket).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('does not reconnect after disconnect', () => {
  eventSocket.disconnect();
  getLatestSocket().emitClose();

  jest.runAllTimers();

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('ignores a message that arrives after disconnect', () => {
  eventSocket.disconnect();

  getLatestSocket().emitMessage({ type: 'purchase' });

  expect(onEvent).not.toHaveBeenCalled();
});
