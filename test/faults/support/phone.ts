import { MEMORY_SERVER_URL } from '@twofold/dev/stand-ins/memoryBackend';
import { paperKind } from '@twofold/dev/testing/filePhones';
import { noteKind, SessionPhone } from '@twofold/dev/testing/sessionPhone';
import type { Module } from '@twofold/mobile/src/services/session/state';
import { hash, randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { connectOverHttp } from '@twofold/dev/testing/httpTransport';
import { PhoneProxy } from './proxy';
import type { TestServer } from './server';

const DEFAULT_MODULES: readonly Module[] = [{ kinds: [noteKind, paperKind] }];

/** The app's session, store, sync and HTTP adapter. Whatever server URL it stores, it connects only to `proxy`. */
export class TestPhone extends SessionPhone {
  constructor(
    readonly proxy: PhoneProxy,
    proxyUrl: string,
    modules: readonly Module[],
  ) {
    super({ connect: (deviceKey) => connectOverHttp(proxyUrl, deviceKey) }, modules);
  }

  get status() {
    return this.home.syncer.status.getState();
  }

  readMembership() {
    return JSON.parse(this.ports.keychain.secrets.get('session')).membership;
  }

  connectTo(server: TestServer) {
    return this.proxy.setUpstream(() => server.process?.port);
  }

  disconnect() {
    return this.proxy.setUpstream(() => undefined);
  }

  addNote(text: string) {
    return this.home.records.create(noteKind, { text });
  }

  async addFile(byteCount = 1000) {
    const bytes = randomBytes(byteCount);
    const fileId = await this.home.files.addBytes('Passport.pdf', bytes);
    const recordId = this.home.records.create(paperKind, { fileRef: fileId });
    return { fileId, recordId, sha256: hash('sha256', bytes) };
  }

  recoverWithCode(code: string) {
    return this.session.recover({ serverUrl: MEMORY_SERVER_URL, code });
  }
}

/** A fresh install that has not been launched. Stopped when the current test ends. */
export async function createPhone(server: TestServer, modules = DEFAULT_MODULES) {
  const proxy = new PhoneProxy();
  const phone = new TestPhone(proxy, await proxy.start(), modules);
  await phone.connectTo(server);
  onTestFinished(async () => {
    phone.ports.lifecycle.set('background');
    phone.killAfter(0);
    proxy.close();
    if ('home' in phone.state) await phone.state.home.close();
  });
  return phone;
}

/** A fresh install with the keychain of `phone`, as after an iOS reinstall. */
export async function reinstallWithKeys(server: TestServer, phone: TestPhone) {
  const reinstalled = await createPhone(server, phone.modules);
  for (const [name, secret] of phone.ports.keychain.secrets) reinstalled.ports.keychain.secrets.set(name, secret);
  return reinstalled;
}

export async function createOwner(server: TestServer, modules = DEFAULT_MODULES) {
  const owner = await createPhone(server, modules);
  await owner.create();
  await owner.session.syncOnce();
  return owner;
}

export async function addPartner(server: TestServer, owner: TestPhone) {
  const partner = await createPhone(server, owner.modules);
  await partner.join(await owner.invite());
  await partner.session.syncOnce();
  await owner.session.syncOnce();
  return partner;
}

export async function createCouple(server: TestServer, modules = DEFAULT_MODULES) {
  const owner = await createOwner(server, modules);
  return { owner, partner: await addPartner(server, owner) };
}
