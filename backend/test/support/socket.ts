import type { SyncFrame } from '@twofold/protocol';
import { on, once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import type { Phone } from './phone';

export async function openSocket(server: { url: string }, options?: ClientOptions) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, options);
  const messages = on(socket, 'message');
  const received: string[] = [];
  socket.on('message', (data) => received.push(String(data)));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const next = async (): Promise<SyncFrame> => JSON.parse(String((await messages.next()).value[0]));
  return { socket, closed, received, next };
}

export async function listen(phone: Phone, options?: ClientOptions) {
  const line = await openSocket(phone.server, options);
  line.socket.send(JSON.stringify({ key: phone.key }));
  return { ...line, greeting: await line.next() };
}
