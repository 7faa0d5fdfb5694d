import { yieldToEventLoop } from './scheduling';

export interface ProgressOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export type AdvanceProgress = (units: number) => Promise<void>;

/** The returned function reports each whole percent of `totalUnits` once, and rejects after `signal` is aborted. */
export function trackProgress(totalUnits: number, { onProgress, signal }: ProgressOptions): AdvanceProgress {
  let completedUnits = 0;
  let reportedPercent = 0;
  return async (units) => {
    completedUnits += units;
    const percent = Math.floor((100 * completedUnits) / totalUnits);
    if (percent > reportedPercent) onProgress?.(percent / 100);
    reportedPercent = percent;
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('signal was aborted');
  };
}
