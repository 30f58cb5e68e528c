import { createBackoffTimer } from '../utils/backoffTimer';

const RECONNECT_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 30_000 };
// A socket that closes sooner does not reset the backoff, which limits a rapid open-close loop.
const STABLE_CONNECTION_MS = 10_000;

/**
 * Keeps one WebSocket to /events open between `connect` and `disconnect`.
 * @param {object} options
 * @param {string} options.baseUrl The API's HTTP address.
 * @param {string} options.installId
 * @param {import('../device/types').Adapters['openSocket']} options.openSocket
 * @param {() => void} options.onOpen Events sent before this call are lost.
 * @param {(event: import('./apiClient').Schemas['Event']) => void} options.onEvent
 */
export function createEventSocket({ baseUrl, installId, openSocket, onOpen, onEvent }) {
  const url = `${baseUrl.replace(/^http/, 'ws')}/events`;
  const reconnectTimer = createBackoffTimer(openConnection, RECONNECT_BACKOFF);
  let socket = null;

  function openConnection() {
    let openedAtMs = null;
    socket = openSocket(url, installId);
    socket.onopen = () => {
      openedAtMs = Date.now();
      onOpen();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = () => {
      socket = null;
      const wasStable = openedAtMs !== null && Date.now() - openedAtMs >= STABLE_CONNECTION_MS;
      if (wasStable) reconnectTimer.reset();
      reconnectTimer.schedule();
    };
  }

  return {
    /** Idempotent. Skips the rest of a reconnect delay. */
    connect() {
      if (socket) return;
      reconnectTimer.reset();
      openConnection();
    },

    disconnect() {
      reconnectTimer.reset();
      if (!socket) return;
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    },
  };
}
