import { LOOPBACK } from '@twofold/dev/server';
import { request } from 'node:http';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import type { TestServer } from './server';

interface RawRequest {
  method: string;
  /** Sent as it is, without URL normalisation. */
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export function sendRequest(server: TestServer, { method, path, headers, body = '' }: RawRequest) {
  const options = { host: LOOPBACK, port: server.process.port, method, path };
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    request({ ...options, headers: { ...headers, 'Content-Length': Buffer.byteLength(body) } })
      .on('response', async (response) => {
        resolve({ status: response.statusCode, body: Buffer.concat(await response.toArray()).toString('latin1') });
      })
      .on('error', reject)
      .end(body);
  });
}

/**
 * Writes all of `chunks` even after a response arrives, and returns what the server sent before the socket closed.
 * `waitForResponse` delays the half-close, which would abort a request that has no response yet.
 */
export function sendBytes(server: TestServer, chunks: Iterable<string | Uint8Array>, { waitForResponse = false } = {}) {
  const socket = connect(server.process.port, LOOPBACK);
  let response = '';
  socket.on('data', (bytes) => (response += bytes.toString('latin1'))).on('error', () => socket.destroy());

  const source = Readable.from(chunks).on('end', () => {
    if (waitForResponse && response === '') socket.once('data', () => socket.end());
    else socket.end();
  });
  source.pipe(socket, { end: false });
  return new Promise<string>((resolve) => socket.on('close', () => resolve(response)));
}

export function formatRequestHead(requestLine: string, headers: Record<string, string | number>) {
  const headerLines = Object.entries({ Host: LOOPBACK, ...headers }).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${requestLine} HTTP/1.1\r\n${headerLines.join('')}\r\n`;
}
