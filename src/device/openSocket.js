/** @type {import('./types').Adapters['openSocket']} */
export function openSocket(url, installId) {
  const socket = new WebSocket(url, null, { headers: { 'X-Install-Id': installId } });
  const closeNatively = socket.close.bind(socket);

  // Android ignores close() while the socket is connecting, so it is repeated once open.
  socket.close = () => {
    socket.addEventListener('open', () => closeNatively());
    closeNatively();
  };
  return socket;
}
