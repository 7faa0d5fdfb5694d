import type { SocketHello } from '@twofold/protocol';
import type { SocketListener } from '../../src/services/ports/backend';
import type { Unsubscribe } from '../../src/services/ports/subscription';
import { parseAs, syncFrame } from './replies';
import { CALL_PATIENCE_MS } from './stallGuard';

/** What the WebSockets of React Native, browsers and `ws` have in common. */
export type SocketConstructor = new (url: string) => {
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'open' | 'error' | 'close', listener: () => void): void;
  send(text: string): void;
  close(): void;
};

export function listen(Socket: SocketConstructor, url: string, key: string, listener: SocketListener): Unsubscribe {
  const socket = new Socket(url.replace(/^http/i, 'ws'));
  const greetingTimer = setTimeout(fail, CALL_PATIENCE_MS);
  let isListening = true;

  function unsubscribe(): void {
    isListening = false;
    clearTimeout(greetingTimer);
    socket.close();
  }

  function fail(): void {
    if (!isListening) return;
    unsubscribe();
    listener.onClose();
  }

  socket.addEventListener('open', () => {
    // On Android, closing does not stop a socket that is still connecting.
    if (isListening) socket.send(JSON.stringify({ key } satisfies SocketHello));
    else socket.close();
  });
  socket.addEventListener('message', ({ data }) => {
    clearTimeout(greetingTimer);
    const frame = typeof data === 'string' ? parseAs(syncFrame, data) : undefined;
    if (!frame) fail();
    else if (isListening) listener.onFrame(frame);
  });
  socket.addEventListener('error', fail);
  socket.addEventListener('close', fail);
  return unsubscribe;
}
