import type { BeforeApplicationShutdown } from '@nestjs/common';
import { WebSocketGateway, WebSocketServer, type OnGatewayConnection } from '@nestjs/websockets';
import type { SocketHello } from '@twofold/protocol';
import type { Server, WebSocket } from 'ws';
import { hashDeviceKey } from '../access/secrets';
import { answerFor } from '../errors/answer-for';
import { ApiError } from '../errors/api-error';
import { RateGuard } from '../rates/rate.guard';
import { hangUp } from './line';
import { SwitchboardService } from './switchboard.service';

const HELLO_WITHIN_MS = 5000;
const LONGEST_HELLO_BYTES = 1024;
const GOING_AWAY = 1001;

@WebSocketGateway({ path: '/ws', maxPayload: LONGEST_HELLO_BYTES })
export class LiveGateway implements OnGatewayConnection<WebSocket>, BeforeApplicationShutdown {
  @WebSocketServer() private readonly server!: Server;

  constructor(
    private readonly rates: RateGuard,
    private readonly switchboard: SwitchboardService,
  ) {}

  handleConnection(socket: WebSocket): void {
    const deadline = setTimeout(() => hangUp(socket, 'unauthorized'), HELLO_WITHIN_MS).unref();
    socket.once('message', (hello: Buffer) => {
      clearTimeout(deadline);
      this.answer(socket, hello).catch((error: unknown) => hangUp(socket, answerFor(error).code));
    });
  }

  beforeApplicationShutdown(): void {
    for (const socket of this.server.clients) socket.close(GOING_AWAY);
  }

  private async answer(socket: WebSocket, hello: Buffer): Promise<void> {
    const keyHash = hashDeviceKey(keyIn(hello));
    if (!keyHash) throw new ApiError('unauthorized');
    await this.rates.countCall(keyHash);
    await this.switchboard.connect(socket, keyHash);
  }
}

function keyIn(hello: Buffer): unknown {
  try {
    return (JSON.parse(hello.toString()) as SocketHello).key;
  } catch {
    throw new ApiError('malformed');
  }
}
