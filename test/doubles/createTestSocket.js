/** A WebSocket that calls its `on*` handlers when the test calls the matching `emit*` method. */
export function createTestSocket(url) {
  const socket = {
    url,
    close: jest.fn(),
    emitOpen: () => socket.onopen?.({}),
    emitMessage: (payload) => socket.onmessage?.({ data: JSON.stringify(payload) }),
    emitClose: () => socket.onclose?.({}),
  };
  return socket;
}
