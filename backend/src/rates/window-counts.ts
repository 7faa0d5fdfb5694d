import type { ThrottlerStorage } from '@nestjs/throttler';

/**
 * Counts calls in one fixed window that all callers share, so a call is one map update and expiry is dropping the map.
 * The throttler's own store does work for every live call on each new one.
 */
export class WindowCounts implements ThrottlerStorage {
  private readonly counts = new Map<string, number>();
  private endsAt = 0;

  increment(key: string, windowMs: number, limit: number): ReturnType<ThrottlerStorage['increment']> {
    const now = performance.now();
    if (now >= this.endsAt) {
      this.counts.clear();
      this.endsAt = now + windowMs;
    }

    const totalHits = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, totalHits);
    const secondsLeft = Math.ceil((this.endsAt - now) / 1000);
    return Promise.resolve({
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    });
  }
}
