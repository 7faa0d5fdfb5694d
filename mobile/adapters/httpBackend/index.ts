import type { ConnectBackend } from '../../src/services/ports/backend';
import { Client, path } from './client';
import type { FileMover } from './fileMover';
import { mediaCalls } from './media';
import {
  expectBody,
  expectNoContent,
  healthReply,
  householdReply,
  inviteReply,
  pullReply,
  pushReply,
  recoveryReply,
  sealedBody,
} from './replies';
import { listen, type SocketConstructor } from './socket';

export type { FileMover } from './fileMover';

/** What differs between a phone, a browser and Node. */
export interface Transport {
  WebSocket: SocketConstructor;
  fileMover: FileMover;
}

export function httpBackend({ WebSocket, fileMover }: Transport): ConnectBackend {
  return (serverUrl, deviceKey) => {
    const client = new Client(serverUrl, { Authorization: `Bearer ${deviceKey}` });

    return {
      ...mediaCalls(client, fileMover),
      async checkHealth() {
        // The address may be mistyped, so this call carries no key.
        expectBody(healthReply, await new Client(serverUrl, {}).send('GET', '/health'));
      },
      async registerHousehold(memberId) {
        return expectBody(householdReply, await client.send('POST', '/households', { body: { memberId } })).id;
      },
      async createInvite(sealed) {
        return expectBody(inviteReply, await client.send('POST', '/invites', { body: { sealed } }));
      },
      async withdrawInvite() {
        expectNoContent(await client.send('DELETE', '/invites'));
      },
      async readInvite(token) {
        return expectBody(sealedBody, await client.send('GET', path`/invites/${token}`)).sealed;
      },
      async acceptInvite(token, memberId) {
        const reply = await client.send('POST', path`/invites/${token}/accept`, { body: { memberId } });
        return expectBody(householdReply, reply).id;
      },
      async stopSharing(householdId) {
        expectNoContent(await client.send('DELETE', path`/households/${householdId}`));
      },
      async leave(householdId) {
        expectNoContent(await client.send('DELETE', path`/households/${householdId}/members/me`));
      },
      async storeRecovery(proof, sealed) {
        expectNoContent(await client.send('PUT', '/recovery', { body: { proof, sealed } }));
      },
      async lookUpRecovery(proof) {
        return expectBody(recoveryReply, await client.send('POST', '/recovery/lookup', { body: { proof } }));
      },
      async claimRecovery(proof) {
        return expectBody(recoveryReply, await client.send('POST', '/recovery/claim', { body: { proof } }));
      },
      async pull(query) {
        return expectBody(pullReply, await client.send('GET', '/sync', { query }));
      },
      async push(body) {
        return expectBody(pushReply, await client.send('POST', '/sync', { body }));
      },
      listen: (listener) => listen(WebSocket, client.urlOf('/ws'), deviceKey, listener),
    };
  };
}
