import {apiClient} from './client';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Calls `onChange` when the server's list changes, and after each connection, because changes
 * can be missed while disconnected. Returns the function that unsubscribes.
 */
export function subscribeToAnnouncementChanges(
  onChange: () => void,
): () => void {
  const url = apiClient
    .getUri({url: '/announcements/changes'})
    .replace(/^http/, 'ws');
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      onChange();
    };
    socket.onmessage = () => onChange();
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
