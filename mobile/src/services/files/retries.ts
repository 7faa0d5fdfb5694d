import { backoffDelay } from '../sync/backoff';
import type { Attempt } from './fileQueue';
import type { FileProblem } from './problems';

// These repeat a whole transfer for what is seldom mended soon.
const COSTLY: readonly FileProblem[] = ['storageFull', 'damaged', 'phoneStorage'];
const COSTLY_DELAY_MS = 10 * 60_000;

function delayAfter(problem: FileProblem, failures: number): number {
  if (COSTLY.includes(problem)) return COSTLY_DELAY_MS;
  // The other phone may be switched off for weeks, so the asking thins out.
  return backoffDelay(failures) * (problem === 'notUploadedYet' ? Math.ceil(failures / 10) : 1);
}

/** Rests each file that failed, so that it holds up no other. */
export class Retries {
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, { problem: FileProblem; timer?: ReturnType<typeof setTimeout> }>();

  constructor(private readonly onDue: () => void) {}

  note({ fileId, problem }: Attempt): void {
    if (!problem) return void this.failures.delete(fileId);
    const failures = this.failuresOf(fileId) + 1;
    const wake = (): void => {
      this.resting.delete(fileId);
      this.onDue();
    };
    const timer = problem === 'tooLarge' ? undefined : setTimeout(wake, delayAfter(problem, failures));
    this.failures.set(fileId, failures);
    this.resting.set(fileId, { problem, timer });
  }

  failuresOf(fileId: string): number {
    return this.failures.get(fileId) ?? 0;
  }

  isResting(fileId: string): boolean {
    return this.resting.has(fileId);
  }

  endRests(isOver: (problem: FileProblem, fileId: string) => boolean): void {
    for (const [fileId, { problem, timer }] of this.resting) {
      if (!isOver(problem, fileId)) continue;
      clearTimeout(timer);
      this.resting.delete(fileId);
    }
  }
}
