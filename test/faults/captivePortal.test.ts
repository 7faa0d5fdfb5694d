import { LOOPBACK } from '@twofold/dev/server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCouple, expectConvergence, syncPhones, type TestPhone, useServer } from './support';

const server = useServer();

/** Routes `phone` to a portal that answers everything with `status` and HTML. Returns the requests that it receives. */
async function connectToPortal(phone: TestPhone, status: number) {
  const requests: string[] = [];
  const portal = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<!doctype html><title>Sign in to Wi-Fi</title>');
  });
  await once(portal.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => portal.close().closeAllConnections());
  await phone.proxy.setUpstream(() => (portal.address() as AddressInfo | null)?.port);
  return requests;
}

describe.each([200, 401, 410])('a captive portal that answers %i', (status) => {
  it('neither wipes the phone nor acknowledges its edits', async () => {
    const { owner, partner } = await createCouple(server);
    await partner.note('Before');
    const requests = await connectToPortal(partner, status);

    const file = await partner.addFile();
    await partner.note('Behind the portal');
    await partner.launch();
    await partner.session.syncOnce();

    expect(requests).toContain('POST /sync');
    expect(partner.status).toMatchObject({ outcome: 'offline', unsent: 2 });
    await partner.connectTo(server);
    await expectConvergence(server, [owner, partner], { notes: ['Before', 'Behind the portal'], files: [file] });
  });

  it('is not stored as a downloaded file', async () => {
    const { owner, partner } = await createCouple(server);
    const file = await owner.addFile();
    await syncPhones(owner, partner);
    await connectToPortal(partner, status);
    partner.ports.fileStorage.files.clear();
    await partner.launch();

    await expect(partner.home.files.read(file.fileId)).rejects.toThrow('Waiting for a connection');

    await partner.connectTo(server);
    await expectConvergence(server, [owner, partner], { files: [file] });
  });

  it('does not confirm leaving', async () => {
    const { owner, partner } = await createCouple(server);
    await partner.note('Kept');
    await connectToPortal(partner, status);

    await expect(partner.session.leave(async () => true)).rejects.toThrow('did not answer');

    await partner.connectTo(server);
    await expectConvergence(server, [owner, partner], { notes: ['Kept'] });
  });
});
