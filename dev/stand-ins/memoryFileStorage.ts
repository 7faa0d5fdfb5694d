import type { FileStorage, PickedFile } from '@twofold/mobile/src/services/ports/fileStorage';

export class MemoryFileStorage implements FileStorage {
  /** Called before each write. Throwing fails that write. */
  beforeWrite: (fileId: string) => void = () => undefined;
  private readonly picked = new Map<string, Uint8Array>();

  constructor(readonly files = new Map<string, Uint8Array>()) {}

  /** Puts bytes where a picker would leave them. */
  pick(name: string, bytes: Uint8Array, mime = 'application/octet-stream'): PickedFile {
    const uri = `picked://${this.picked.size}`;
    this.picked.set(uri, bytes);
    return { uri, name, mime, size: bytes.length };
  }

  ids(): Promise<string[]> {
    return Promise.resolve([...this.files.keys()]);
  }

  async copyIn(fileId: string, sourceUri: string): Promise<void> {
    await this.write(fileId, await find(this.picked, sourceUri));
  }

  async write(fileId: string, bytes: Uint8Array): Promise<void> {
    await Promise.resolve();
    this.beforeWrite(fileId);
    this.files.set(fileId, bytes);
  }

  read(fileId: string): Promise<Uint8Array> {
    return find(this.files, fileId);
  }

  uriOf(fileId: string): Promise<string> {
    return Promise.resolve(`memory://${fileId}`);
  }

  remove(fileId: string): Promise<void> {
    this.files.delete(fileId);
    return Promise.resolve();
  }

  removeAll(): Promise<void> {
    this.files.clear();
    return Promise.resolve();
  }
}

function find(files: Map<string, Uint8Array>, name: string): Promise<Uint8Array> {
  const bytes = files.get(name);
  return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`There is no file ${name}.`));
}
