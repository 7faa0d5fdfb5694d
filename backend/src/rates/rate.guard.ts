import { Inject, Injectable, type ExecutionContext } from '@nestjs/common';
import { minutes, ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { Response } from 'express';
import { ApiError } from '../errors/api-error';
import { Settings } from '../settings/settings';

export const WINDOW_MS = minutes(1);

@Injectable()
export class RateGuard extends ThrottlerGuard {
  @Inject() private readonly settings!: Settings;

  /** Counts a use of a key that passes no guard, as a socket's hello does. */
  async countCall(keyHash: string): Promise<void> {
    const limit = this.settings.CALLS_PER_KEY_PER_MINUTE;
    const { isBlocked } = await this.storageService.increment(keyHash, WINDOW_MS, limit, WINDOW_MS, 'key');
    if (isBlocked) throw new ApiError('rate_limited');
  }

  // One count for each key or address, whatever the route.
  protected override generateKey(_context: ExecutionContext, tracker: string): string {
    return tracker;
  }

  protected override throwThrottlingException(context: ExecutionContext, detail: ThrottlerLimitDetail): Promise<void> {
    context.switchToHttp().getResponse<Response>().setHeader('Retry-After', detail.timeToBlockExpire);
    return Promise.reject(new ApiError('rate_limited'));
  }
}
