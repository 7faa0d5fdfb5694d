import { Unreachable, type Backend } from '@twofold/mobile/src/services/ports/backend';
import type { ErrorCode } from '@twofold/protocol';
import { reject } from './state';

export type Call = keyof Backend;

export interface Switches {
  /** The calls that the other switches act on; all of them if absent. `listen` is the socket. */
  only?: readonly Call[];
  /** Before the call reaches the server. */
  delayMs?: number;
  /** After the server has acted, so that the reply is stale when it arrives. */
  replyDelayMs?: number;
  /** No signal, or a refusal such as `household_full` (409) or `storage_full` (507). The server does nothing. */
  error?: 'unreachable' | Exclude<ErrorCode, 'rate_limited' | 'internal' | 'unavailable'>;
  /** Calls hang. They time out once this is switched off. */
  isSilent?: boolean;
  /** The server acts, but the phone hears nothing of it. */
  losesReplies?: boolean;
}

const sleep = (milliseconds: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** What goes wrong between a phone and the server. */
export class Faults {
  private switches: Switches = {};
  private readonly hanging = new Set<() => void>();

  /** Replaces all switches. */
  set(switches: Switches): void {
    this.switches = switches;
    if (switches.isSilent) return;
    for (const timeOut of this.hanging) timeOut();
    this.hanging.clear();
  }

  clear(): void {
    this.set({});
  }

  async carry<Reply>(call: Call, answer: () => Reply | Promise<Reply>, signal?: AbortSignal): Promise<Reply> {
    const applies = this.switches.only?.includes(call) ?? true;
    const { delayMs, replyDelayMs, error, isSilent, losesReplies }: Switches = applies ? this.switches : {};

    if (delayMs) await sleep(delayMs);
    if (isSilent && !signal?.aborted) await this.hang(signal);
    if (isSilent || error === 'unreachable' || signal?.aborted) throw new Unreachable();
    if (error) reject(error);

    const reply = Promise.resolve().then(answer);
    await Promise.allSettled([reply]);
    if (replyDelayMs) await sleep(replyDelayMs);
    if (losesReplies) throw new Unreachable();
    return reply;
  }

  private hang(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((timeOut) => {
      this.hanging.add(timeOut);
      signal?.addEventListener('abort', () => timeOut(), { once: true });
    });
  }
}
