import type { Envelope, Stamp } from '@twofold/protocol';
import { createStore } from 'zustand/vanilla';
import type { Cipher } from '../ports/cryptography';
import type { KeyValueStorage } from '../ports/storage';
import type { Edit } from '../store/entry';
import type { Replica } from '../store/replica';
import { openRecord } from './sealing';

const KEY_PREFIX = 'sync.unopened/';

export type RecordVersion = Pick<Stamp, 'id' | 'rev'>;

export interface OpenResult {
  edits: Edit[];
  unopened: Envelope[];
}

/**
 * Opens incoming envelopes into the replica. One that does not open could be forged, so it replaces nothing:
 * it is kept aside until a later launch opens it or a good version of that record arrives.
 */
export class Intake {
  readonly status = createStore(() => ({ unopened: 0 }));
  private readonly unopenedRevsById = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cipher: Cipher,
    private readonly replica: Replica,
  ) {}

  async retryUnopened(): Promise<void> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
    const envelopes = (await this.storage.readMany(keys)).flatMap((text) =>
      text ? [JSON.parse(text) as Envelope] : [],
    );
    for (const { id, rev } of envelopes) this.unopenedRevsById.set(id, rev);
    await this.mergeEdits((await this.openEnvelopes(envelopes)).edits);
    this.status.setState({ unopened: this.unopenedRevsById.size });
  }

  /** Changes nothing, so it may overlap any other call. */
  async openEnvelopes(envelopes: readonly Envelope[]): Promise<OpenResult> {
    const opened = await Promise.all(envelopes.map((envelope) => openRecord(this.cipher, envelope)));
    return { edits: opened.filter((edit) => edit !== null), unopened: envelopes.filter((_, index) => !opened[index]) };
  }

  /** Resolves once `edits` and `unopened` are in storage. */
  async receive({ edits, unopened }: OpenResult): Promise<void> {
    await this.mergeEdits(edits);
    for (const envelope of unopened) {
      await this.storage.write(KEY_PREFIX + envelope.id, JSON.stringify(envelope));
      this.unopenedRevsById.set(envelope.id, envelope.rev);
    }
    this.status.setState({ unopened: this.unopenedRevsById.size });
  }

  listUnopenedVersions(): RecordVersion[] {
    return Array.from(this.unopenedRevsById, ([id, rev]) => ({ id, rev }));
  }

  private async mergeEdits(edits: readonly Edit[]): Promise<void> {
    this.replica.merge(edits);
    await this.replica.save();

    const repairedKeys = edits.filter(({ id }) => this.unopenedRevsById.delete(id)).map(({ id }) => KEY_PREFIX + id);
    if (repairedKeys.length > 0) await this.storage.remove(repairedKeys);
  }
}
