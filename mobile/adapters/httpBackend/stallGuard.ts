import { Unreachable } from '../../src/services/ports/backend';

export const CALL_PATIENCE_MS = 15_000;
export const TRANSFER_PATIENCE_MS = 45_000;

export interface Guard {
  signal: AbortSignal;
  /** Says that bytes are still moving. */
  keepAlive: () => void;
}

/** Gives up once nothing has moved for `patienceMs`, so a slow line still gets there. Every failure is `Unreachable`. */
export function unlessStalled<Result>(
  patienceMs: number,
  work: (guard: Guard) => Promise<Result>,
  cancel?: AbortSignal,
): Promise<Result> {
  if (cancel?.aborted) return Promise.reject(new Unreachable());

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer = setTimeout(giveUp, patienceMs);
    let isOver = false;

    function end(): void {
      isOver = true;
      clearTimeout(timer);
      cancel?.removeEventListener('abort', giveUp);
    }

    function giveUp(): void {
      end();
      reject(new Unreachable());
      controller.abort();
    }

    function keepAlive(): void {
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(giveUp, patienceMs);
    }

    cancel?.addEventListener('abort', giveUp);
    void work({ signal: controller.signal, keepAlive })
      // Only the text is kept: axios's errors hold the request's headers, and so the key.
      .then(resolve, (error) => reject(new Unreachable({ cause: String(error) })))
      .finally(end);
  });
}
