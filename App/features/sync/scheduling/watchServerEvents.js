import { getBackoffDelayMs } from './getBackoffDelayMs';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket to `/events` open until `close`. `onEvent` gets the type of each server event, and 'sessionEnded'
 * when the server closes the socket for good.
 */
export function watchServerEvents({ apiBaseUrl, connectWebSocket, tokenStore }, onEvent) {
  let socket = null;
  let isConnected = false;
  let isClosed = false;
  let failureCount = 0;
  let reconnectTimer;

  function scheduleReconnect() {
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
  }

  function handleMessage({ data }) {
    isConnected = true;
    failureCount = 0;
    onEvent(JSON.parse(data).type);
  }

  function handleClose({ code }) {
    isConnected = false;
    if (code !== SESSION_ENDED_CLOSE_CODE) scheduleReconnect();
    // If this device is deleting the account, the delay lets the reply to that request end the session.
    else reconnectTimer = setTimeout(() => onEvent('sessionEnded'), getBackoffDelayMs(1));
  }

  async function openSocket() {
    const sessionToken = await tokenStore.readToken().catch(() => null);
    if (isClosed) return;
    if (sessionToken === null) {
      scheduleReconnect();
      return;
    }
    socket = connectWebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/events`, sessionToken);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return {
    isConnected: () => isConnected,
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      if (socket === null) return;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
