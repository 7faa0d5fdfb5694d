import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Phone } from './phone';

/** A call whose body the test sends piece by piece, or never. */
export function slowCall(phone: Phone, method: string, path: string, headers = {}) {
  const body = request(phone.server.url + path, {
    method,
    headers: { authorization: `Bearer ${phone.key}`, ...headers },
  });
  body.on('error', () => {}).flushHeaders();
  const reply = once(body, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: JSON.parse((await text(response)) || 'null') }),
    () => ({ status: 0, body: null }),
  );
  return { body, reply };
}
