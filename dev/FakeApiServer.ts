import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {WebSocketServer} from 'ws';
import type {paths} from '../src/api/schema';
import type {ApiSchemas} from '../src/types/api.types';
import {toSummary} from '../src/utils/announcements/announcementVersions';

type ResponseBody<Path extends keyof paths> = paths[Path] extends {
  get: {responses: {200: {content: {'application/json': infer Body}}}};
}
  ? Body
  : never;

/** A number is an HTTP status. */
type Failure = number | 'disconnect' | 'no-response' | 'captive-portal';

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response
    .writeHead(status, {'Content-Type': 'application/json'})
    .end(JSON.stringify(body));
}

/** An in-memory stand-in for the server, on a loopback port. */
export class FakeApiServer {
  /** While set, every request fails in this way. */
  failure: Failure | null = null;
  readonly requestUrls: URL[] = [];
  readonly deviceRegistrations: ApiSchemas['DeviceRegistration'][] = [];

  private readonly announcements = new Map<
    string,
    ApiSchemas['AnnouncementDetail']
  >();
  private readonly handlers = new Map<
    string,
    (query: URLSearchParams) => unknown
  >();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response).catch(error =>
      response.destroy(error),
    ),
  );
  private readonly socketServer = new WebSocketServer({
    server: this.httpServer,
  });
  private lastUpdateTime = 0;

  constructor() {
    this.handleGet('/announcements', query =>
      this.listAnnouncements(query.get('since')),
    );
    this.handleGet('/ads', () => ({items: []}));
  }

  /** Returns the base URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const {port} = this.httpServer.address() as AddressInfo;
    return `http://127.0.0.1:${port}`;
  }

  async stop(): Promise<void> {
    this.disconnectSockets();
    this.httpServer.close();
    this.httpServer.closeAllConnections();
    await once(this.httpServer, 'close');
  }

  handleGet<Path extends keyof paths>(
    path: Path,
    handler: (query: URLSearchParams) => ResponseBody<Path>,
  ): void {
    this.handlers.set(path, handler);
  }

  /** Inserts or replaces announcements, and assigns their `updatedAt`. */
  saveAnnouncements(announcements: ApiSchemas['AnnouncementDetail'][]): void {
    this.lastUpdateTime += 1;
    const updatedAt = new Date(this.lastUpdateTime).toISOString();
    for (const announcement of announcements) {
      this.announcements.set(announcement.id, {...announcement, updatedAt});
    }
  }

  broadcastChange(): void {
    this.socketServer.clients.forEach(socket =>
      socket.send(JSON.stringify({type: 'changed'})),
    );
  }

  disconnectSockets(): void {
    this.socketServer.clients.forEach(socket => socket.terminate());
  }

  /** Refuses new WebSocket connections, as some proxies do. HTTP still works. */
  refuseSockets(): void {
    this.socketServer.close();
  }

  private listAnnouncements(
    since: string | null,
  ): ApiSchemas['AnnouncementList'] {
    return {
      items: [...this.announcements.values()]
        .filter(({updatedAt}) => since === null || updatedAt > since)
        .map(detail => ({...toSummary(detail), status: detail.status})),
      nextSince: new Date(this.lastUpdateTime).toISOString(),
      isSnapshot: since === null,
    };
  }

  private findResponseBody({pathname, searchParams}: URL): unknown {
    const announcementId = pathname.match(/^\/announcements\/(.+)$/)?.[1];
    return announcementId
      ? this.announcements.get(decodeURIComponent(announcementId))
      : this.handlers.get(pathname)?.(searchParams);
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    this.requestUrls.push(url);
    if (this.failure !== null) {
      sendFailure(response, this.failure);
    } else if (request.method === 'PUT' && url.pathname === '/devices') {
      this.deviceRegistrations.push(
        (await json(request)) as ApiSchemas['DeviceRegistration'],
      );
      response.writeHead(204).end();
    } else {
      const body = this.findResponseBody(url);
      sendJson(response, body ? 200 : 404, body ?? {detail: 'Not Found'});
    }
  }
}

function sendFailure(response: ServerResponse, failure: Failure): void {
  switch (failure) {
    case 'no-response':
      break;
    case 'disconnect':
      response.destroy();
      break;
    case 'captive-portal':
      response
        .writeHead(200, {'Content-Type': 'text/html'})
        .end('<html>Sign in to Wi-Fi</html>');
      break;
    default:
      sendJson(response, failure, {detail: 'Simulated failure'});
  }
}
