import { WsAdapter } from '@nestjs/platform-ws';
import type { WebSocketServer } from 'ws';

function ignore(): void {}

export class PlainSocketAdapter extends WsAdapter {
  /** A phone sends only its hello, so no socket needs the memory that Nest's routing of messages takes. */
  override bindMessageHandlers(): void {}

  /** A socket's errors are its client's, such as an oversized frame. ws closes it, and there is nothing to log. */
  override bindErrorHandler(server: WebSocketServer): WebSocketServer {
    return server.on('connection', (socket) => socket.on('error', ignore));
  }
}
