import { LIMITS } from '@twofold/protocol';
import { isRejected, Rejected, Unreachable, type Backend, type Transfer } from '../ports/backend';
import type { Cipher } from '../ports/cryptography';
import { openFile, sealFile } from '../sync/sealing';
import type { Syncer } from '../sync/syncer';
import { readVerified } from './checksums';
import type { Inventory, Job } from './jobs';
import type { FileProblem } from './problems';

export interface TransferParts extends Inventory {
  backend: Backend;
  cipher: Cipher;
  syncer: Syncer;
}

/** Moves one file and gives what went wrong, if anything. */
export async function runJob(parts: TransferParts, job: Job, transfer: Transfer): Promise<FileProblem | null> {
  const { ledger, references } = parts;
  // Taken beforehand, so that a tombstone made during the transfer voids the note.
  const formerHolders = ledger.get(job.fileId).backedUpFor?.filter((recordId) => !references.isDeleted(recordId));
  const backedUpFor = [...new Set([...(formerHolders ?? []), ...job.holders])];
  const isProof = !references.hasUnsentTombstone();

  try {
    const problem = await (job.direction === 'up' ? upload : download)(parts, job, transfer);
    if (!problem && isProof && !transfer.signal.aborted) await ledger.set(job.fileId, { backedUpFor });
    // Saves the checksum, now that the server has a copy.
    if (!problem && job.direction === 'up') await readVerified(parts, job.fileId);
    return problem;
  } catch (error) {
    return problemOf(error);
  }
}

async function upload(parts: TransferParts, { fileId, holders }: Job, transfer: Transfer): Promise<FileProblem | null> {
  const { backend, syncer } = parts;
  if (!(await backend.hasFile(fileId))) {
    const sealed = await readSealed(parts, fileId);
    if (typeof sealed === 'string') return sealed;
    await backend.uploadFile(fileId, holders[0], sealed, transfer);
  }
  // Storing a file is a commit. Until the phone has heard of it, a restore could lose the file unnoticed.
  return (await syncer.sync()) === 'synced' ? null : 'offline';
}

// A function of its own, so that the plain bytes are let go before the upload. A picker may have misstated the size.
async function readSealed(parts: TransferParts, fileId: string): Promise<Uint8Array | FileProblem> {
  const bytes = await readVerified(parts, fileId);
  if (!bytes) return 'notUploadedYet';
  return bytes.length > LIMITS.fileBytes ? 'tooLarge' : sealFile(parts.cipher, fileId, bytes);
}

async function download(parts: TransferParts, { fileId }: Job, transfer: Transfer): Promise<FileProblem | null> {
  const { backend, checksums, cipher, local } = parts;
  const bytes = await openFile(cipher, fileId, await backend.downloadFile(fileId, transfer)).catch(() => null);
  if (!bytes) return 'damaged';
  await checksums.save(fileId, bytes);
  await local.put(fileId, bytes);
  return null;
}

function problemOf(error: unknown): FileProblem {
  if (isRejected(error, 'not_found')) return 'notUploadedYet';
  if (isRejected(error, 'too_large')) return 'tooLarge';
  if (isRejected(error, 'storage_full')) return 'storageFull';
  // The record sync meets any other refusal too, and is the one to explain it.
  return error instanceof Unreachable || error instanceof Rejected ? 'offline' : 'phoneStorage';
}
