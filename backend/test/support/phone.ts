import { ERROR_STATUS, type Envelope, type ErrorCode } from '@twofold/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const sealedOf = (bytes = 60) => randomBytes(bytes).toString('base64');
export const day = (number: number) => new Date(Date.UTC(2027, 2, number)).toISOString();

export function envelope(fields: Partial<Envelope> = {}): Envelope {
  return {
    id: randomUUID(),
    updatedAt: day(1),
    rev: randomUUID(),
    deleted: false,
    privateTo: null,
    sealed: sealedOf(),
    ...fields,
  };
}

export const several = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

/** For supertest's `expect`. */
export const error = (code: ErrorCode) => (reply: { status: number; body: unknown }) => {
  expect([reply.status, reply.body]).toEqual([ERROR_STATUS[code], { code, message: expect.stringMatching(/\w/) }]);
};

export class Phone {
  readonly key = randomBytes(32).toString('base64url');
  householdId = '';

  constructor(
    readonly server: { url: string },
    readonly memberId: string = randomUUID(),
  ) {}

  /** The same phone, reaching another instance. */
  at(server: { url: string }): Phone {
    return Object.assign(new Phone(server), this, { server });
  }

  call(method: 'get' | 'head' | 'post' | 'put' | 'delete', path: string) {
    return supertest(this.server.url)[method](path).auth(this.key, { type: 'bearer' });
  }

  register() {
    return this.call('post', '/households').send({ memberId: this.memberId });
  }

  invite(sealed = sealedOf()) {
    return this.call('post', '/invites').send({ sealed });
  }

  accept(token: string) {
    return this.call('post', `/invites/${token}/accept`).send({ memberId: this.memberId });
  }

  push(records: unknown[], head?: string) {
    return this.call('post', '/sync').send({ records, head });
  }

  pull(query = {}) {
    return this.call('get', '/sync').query(query);
  }

  async page(query = {}) {
    return (await this.pull(query).expect(200)).body;
  }

  upload(fileId: string, recordId: string, bytes = randomBytes(100)) {
    return this.call('put', `/media/${fileId}?record=${recordId}`).type('application/octet-stream').send(bytes);
  }

  download(fileId: string) {
    return this.call('get', `/media/${fileId}`);
  }

  stopSharing() {
    return this.call('delete', `/households/${this.householdId}`);
  }

  leave() {
    return this.call('delete', `/households/${this.householdId}/members/me`);
  }
}

export async function ownerOn(server: { url: string }) {
  const owner = new Phone(server);
  owner.householdId = (await owner.register().expect(201)).body.id;
  return owner;
}

export async function tokenFrom(owner: Phone): Promise<string> {
  return (await owner.invite().expect(201)).body.token;
}

export async function coupleOn(server: { url: string }) {
  const [owner, partner] = [await ownerOn(server), new Phone(server)];
  const token = await tokenFrom(owner);
  partner.householdId = (await partner.accept(token).expect(201)).body.id;
  return { owner, partner, token };
}
