import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { LOOPBACK } from '../../server/ports';
import { Devices, serviceDataSchema } from './devices';
import { DEFAULT_STATES, type EntityState } from './states';
import { TEST_TOKEN } from './token';

interface StandInOptions {
  /** Defaults to any free port. */
  port?: number;
  /** Like Home Assistant's `cors_allowed_origins`. */
  allowedOrigins?: readonly string[];
  states?: readonly EntityState[];
}

interface LoggedRequest {
  method: string;
  path: string;
  body: unknown;
}

interface Response {
  status: number;
  contentType: string;
  body: string;
}

/** The parts of Home Assistant's REST API that the app uses, on loopback. Tests set the public fields. */
export class HomeAssistantStandIn {
  readonly devices: Devices;
  readonly requests: LoggedRequest[] = [];
  /** Changing it revokes the previous token. */
  token = TEST_TOKEN;
  /** Answers 403 whatever the token. */
  isBanned = false;
  /** Answers 503. */
  isShuttingDown = false;
  /** Accepts requests and never answers them. */
  isUnresponsive = false;
  url = '';
  private readonly server = createServer((request, response) => void this.handleRequest(request, response));

  private constructor(private readonly options: StandInOptions) {
    this.devices = new Devices(options.states ?? DEFAULT_STATES);
  }

  static async start(options: StandInOptions = {}): Promise<HomeAssistantStandIn> {
    const standIn = new HomeAssistantStandIn(options);
    await once(standIn.server.listen(options.port ?? 0, LOOPBACK), 'listening');
    standIn.url = `http://${LOOPBACK}:${(standIn.server.address() as AddressInfo).port}`;
    return standIn;
  }

  async stop(): Promise<void> {
    this.devices.stopMotors();
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', url: path = '/', headers } = request;
    if (headers.origin && this.options.allowedOrigins?.includes(headers.origin)) {
      response.setHeader('Access-Control-Allow-Origin', headers.origin);
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
    }
    if (method === 'OPTIONS') {
      response.end();
      return;
    }

    const loggedRequest = { method, path, body: await json(request).catch(() => null) };
    this.requests.push(loggedRequest);
    if (this.isUnresponsive) return;
    const { status, contentType, body } = this.routeRequest(loggedRequest, headers.authorization);
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  }

  private routeRequest({ method, path, body }: LoggedRequest, authorization?: string): Response {
    if (this.isBanned) return createErrorResponse(403);
    if (this.isShuttingDown) return createErrorResponse(503);
    if (!path.startsWith('/api'))
      return { status: 200, contentType: 'text/html', body: '<h1>Home Assistant stand-in</h1>' };

    const [, domain, service] = /^\/api\/services\/(\w+)\/(\w+)$/.exec(path) ?? [];
    if (!service && path !== '/api/' && path !== '/api/states') return createErrorResponse(404);
    if (method !== (service ? 'POST' : 'GET')) return createErrorResponse(405);
    if (authorization !== `Bearer ${this.token}`) return createErrorResponse(401);
    if (path === '/api/') return createJsonResponse({ message: 'API running.' });
    if (!domain || !service) return createJsonResponse(this.devices.listStates());

    const { data } = serviceDataSchema.safeParse(body);
    const result = data ? this.devices.callService(domain, service, data) : 400;
    return typeof result === 'number' ? createErrorResponse(result) : createJsonResponse(result);
  }
}

function createJsonResponse(value: unknown): Response {
  return { status: 200, contentType: 'application/json', body: JSON.stringify(value) };
}

function createErrorResponse(status: number): Response {
  return { status, contentType: 'text/plain', body: `${status}: ${STATUS_CODES[status]}` };
}
