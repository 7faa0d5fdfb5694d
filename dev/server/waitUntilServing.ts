import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** False if the process ends before the address answers. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const reply = await fetch(url, { method: 'HEAD' }).catch(() => null);
    if (reply?.ok) return true;
    await sleep(100);
  }
  return false;
}
