import type { Keychain } from '@twofold/mobile/src/services/ports/keychain';

export class MemoryKeychain implements Keychain {
  /** Called before each call. Throwing fails that call. */
  before: (call: keyof Keychain, name: string) => void = () => undefined;

  constructor(readonly secrets = new Map<string, string>()) {}

  async read(name: string): Promise<string | null> {
    await this.start('read', name);
    return this.secrets.get(name) ?? null;
  }

  async write(name: string, secret: string): Promise<void> {
    await this.start('write', name);
    this.secrets.set(name, secret);
  }

  async remove(name: string): Promise<void> {
    await this.start('remove', name);
    this.secrets.delete(name);
  }

  private start(call: keyof Keychain, name: string): Promise<void> {
    return Promise.resolve().then(() => this.before(call, name));
  }
}
