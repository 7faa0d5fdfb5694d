import { setTimeout as sleep } from 'node:timers/promises';

export async function eventually(check: () => unknown) {
  for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(25)) {
    try {
      return await check();
    } catch {
      continue;
    }
  }
  return check();
}
