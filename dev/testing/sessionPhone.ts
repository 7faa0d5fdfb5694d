import { derivedId } from '@twofold/mobile/src/services/household/household';
import type { Backend } from '@twofold/mobile/src/services/ports/backend';
import type { Home } from '@twofold/mobile/src/services/session/home';
import type { Invitation } from '@twofold/mobile/src/services/session/invitation';
import { findInviteLink, type InviteLink } from '@twofold/mobile/src/services/session/inviteLink';
import { Session } from '@twofold/mobile/src/services/session/session';
import type { Module, SessionState } from '@twofold/mobile/src/services/session/state';
import { defineKind } from '@twofold/mobile/src/services/store/kind';
import { z } from 'zod';
import { MEMORY_SERVER_URL, type MemoryServer } from '../stand-ins/memoryBackend';
import { memoryPorts, type MemoryPorts } from './memoryPorts';

const HARMLESS_CALLS = new Set(['read', 'readMany', 'keys', 'ids', 'listen']);

export const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ text: z.string() }) });

const notesModule: Module = {
  kinds: [noteKind],
  seed: (records) => records.seed(noteKind, derivedId(records, 'note'), { text: 'Default' }),
};

/** A phone whose app is a real session with no screen, and can be killed and launched again. */
export class SessionPhone {
  readonly ports: MemoryPorts;
  session: Session;
  private life = { stepsLeft: Infinity };

  constructor(
    server: Pick<MemoryServer, 'connect'>,
    /** Read at each launch, so replacing them before one simulates an app update. */
    public modules: readonly Module[] = [notesModule],
  ) {
    this.ports = memoryPorts(server);
    // No polls and no socket: it syncs only after an edit or when told to.
    this.ports.lifecycle.set('background');
    this.session = this.newSession();
  }

  get state(): SessionState {
    return this.session.state.getState();
  }

  get home(): Home {
    const { state } = this;
    if (state.stage !== 'open') throw new Error(`No household is open: the phone is at "${state.stage}".`);
    return state.home;
  }

  get notes(): string[] {
    return this.home.records
      .all(noteKind)
      .map(({ text }) => text)
      .sort();
  }

  get wasKilled(): boolean {
    return this.life.stepsLeft < 0;
  }

  /** After this many more writes and server calls, nothing that the running app does has any effect. */
  killAfter(steps: number): void {
    this.life.stepsLeft = steps;
  }

  async launch(): Promise<this> {
    this.killAfter(0);
    this.session = this.newSession();
    await this.session.start();
    return this;
  }

  async create(householdName = 'Rose Cottage', displayName = 'Ada'): Promise<this> {
    await this.session.start();
    await this.session.create({ householdName, displayName, color: '#2F6F73', serverUrl: MEMORY_SERVER_URL });
    return this;
  }

  async note(text: string): Promise<this> {
    this.home.records.create(noteKind, { text });
    await this.session.syncOnce();
    return this;
  }

  async invite(formerMemberId?: string): Promise<InviteLink> {
    const link = findInviteLink((await this.session.invite(formerMemberId)).link);
    if (link === null || link === 'damaged') throw new Error('The invite has no link.');
    return link;
  }

  async read(link: InviteLink): Promise<Invitation> {
    await this.session.start();
    const found = await this.session.readInvite(link);
    if (typeof found === 'string') throw new Error(`The invite is ${found}.`);
    return found;
  }

  async join(link: InviteLink, displayName = 'Ben'): Promise<this> {
    await this.session.join(await this.read(link), { displayName, color: '#7A4E9E' });
    await this.session.syncOnce();
    return this;
  }

  private newSession(): Session {
    const { connectBackend, fileStorage, keychain, storage } = this.ports;
    const life = (this.life = { stepsLeft: Infinity });
    const mortalPorts = {
      connectBackend: (serverUrl: string, key: string): Backend => mortal(connectBackend(serverUrl, key), life),
      fileStorage: mortal(fileStorage, life),
      keychain: mortal(keychain, life),
      storage: mortal(storage, life),
    };
    return new Session({ ...this.ports, ...mortalPorts }, this.modules);
  }
}

function mortal<Port extends object>(port: Port, life: { stepsLeft: number }): Port {
  return new Proxy(port, {
    get:
      (target, name) =>
      (...parameters: unknown[]): unknown =>
        HARMLESS_CALLS.has(String(name)) || --life.stepsLeft >= 0
          ? Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters)
          : Promise.reject(new Error('The app was killed.')),
  });
}
