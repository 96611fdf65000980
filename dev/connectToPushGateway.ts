import type {FakePushService} from './FakePushService';

const RECONNECT_DELAY_MS = 1000;

/** Emits each push that the fake gateway accepts for the token. `gatewayUrl` is a `ws:` URL. */
export function connectToPushGateway(
  pushService: FakePushService,
  gatewayUrl: string,
): void {
  const socket = new WebSocket(
    `${gatewayUrl}/devices/${pushService.token}/pushes`,
  );
  socket.onmessage = event => pushService.emitMessage(JSON.parse(event.data));
  socket.onclose = () =>
    setTimeout(
      () => connectToPushGateway(pushService, gatewayUrl),
      RECONNECT_DELAY_MS,
    );
}
