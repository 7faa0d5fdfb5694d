import { isRejected, Unreachable, type Backend, type Transfer } from '../../src/services/ports/backend';
import { path, type Client } from './client';
import type { FileMover, Move } from './fileMover';
import { expectNoContent, failureOf } from './replies';
import { TRANSFER_PATIENCE_MS, unlessStalled } from './stallGuard';

const BYTES = 'application/octet-stream';

export function mediaCalls(client: Client, mover: FileMover): Pick<Backend, 'hasFile' | 'uploadFile' | 'downloadFile'> {
  async function sizeOf(fileId: string, cancel?: AbortSignal): Promise<number> {
    const reply = await client.send('HEAD', path`/media/${fileId}`, { cancel });
    const size = Number(reply.headers['content-length']);
    if (reply.status === 200 && reply.headers['content-type'] === BYTES && size >= 0) return size;
    // A refused HEAD has no body to show whose refusal it is. The same GET has.
    const isRefusal = [401, 404, 410].includes(reply.status);
    throw failureOf(isRefusal ? await client.send('GET', path`/media/${fileId}`, { cancel }) : reply);
  }

  function move<Result>(
    target: string,
    size: number,
    transfer: Transfer,
    carry: (move: Move) => Promise<Result>,
  ): Promise<Result> {
    return unlessStalled(
      TRANSFER_PATIENCE_MS,
      ({ signal, keepAlive }) => {
        function onProgress(bytesSoFar: number): void {
          keepAlive();
          transfer.onProgress(bytesSoFar < size ? bytesSoFar / size : 1);
        }
        return carry({ url: client.urlOf(target), headers: client.headers, signal, onProgress });
      },
      transfer.signal,
    );
  }

  return {
    async hasFile(fileId) {
      try {
        await sizeOf(fileId);
        return true;
      } catch (error) {
        if (isRejected(error, 'not_found')) return false;
        throw error;
      }
    },

    async uploadFile(fileId, recordId, sealed, transfer) {
      const reply = await move(path`/media/${fileId}?record=${recordId}`, sealed.length, transfer, (upload) =>
        mover.upload(sealed, { ...upload, headers: { ...upload.headers, 'Content-Type': BYTES } }),
      );
      expectNoContent(reply);
    },

    // The phone's downloader shows neither headers nor a refusal's body, so the HEAD vouches for what follows.
    async downloadFile(fileId, transfer) {
      const size = await sizeOf(fileId, transfer.signal);
      const sealed = await move(path`/media/${fileId}`, size, transfer, (download) => mover.download(download));
      if (sealed.length !== size) throw new Unreachable();
      return sealed;
    },
  };
}
