import { createWebClient } from '@twofold/mobile/adapters/webClient';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const webClient = createWebClient({ fetch, convertToJpeg: vi.fn() });
const fetchPage = (url, signal = new AbortController().signal) => webClient.fetchPage(url, signal);

async function startSite(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

describe('the web client that the phone and the preview share', () => {
  it.each([
    ['the header', 'text/html; charset=ISO-8859-1', Buffer.from('Käse', 'latin1')],
    ['a meta tag', 'text/html', Buffer.from('<meta charset="windows-1252">Käse', 'latin1')],
    ['the UTF-8 default', 'text/html; charset=unknown', Buffer.from('Käse')],
  ])('decodes a page by %s', async (_source, contentType, body) => {
    const url = await startSite((_request, response) => response.setHeader('Content-Type', contentType).end(body));

    expect((await fetchPage(url)).html).toContain('Käse');
  });

  it('returns the URL after a redirect', async () => {
    const url = await startSite((request, response) =>
      request.url === '/soup' ? response.end() : response.writeHead(302, { Location: '/soup' }).end(),
    );

    expect((await fetchPage(url)).url).toBe(`${url}/soup`);
  });

  it('refuses a Content-Length above 10 MB without waiting for the body', async () => {
    const url = await startSite((_request, response) =>
      response.writeHead(200, { 'Content-Length': 11e6 }).flushHeaders(),
    );

    await expect(fetchPage(url)).rejects.toMatchObject({ failure: 'tooLarge' });
  });

  it('applies the size limit after decompression', async () => {
    const body = gzipSync(Buffer.alloc(11e6));
    const url = await startSite((_request, response) => response.setHeader('Content-Encoding', 'gzip').end(body));

    await expect(fetchPage(url)).rejects.toMatchObject({ failure: 'tooLarge' });
  });

  it('stops when the caller aborts', async () => {
    const controller = new AbortController();
    const url = await startSite(() => controller.abort());

    await expect(fetchPage(url, controller.signal)).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('refuses a URL that is not http or https', async () => {
    await expect(fetchPage('data:text/html,soup')).rejects.toMatchObject({ failure: 'unreachable' });
  });
});
