import { Module, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ThrottlerModule, type ThrottlerModuleOptions } from '@nestjs/throttler';
import { OpenTo, requestOf } from '../access/access.decorators';
import { bearerKeyHash } from '../access/secrets';
import { Settings } from '../settings/settings';
import { RateGuard, WINDOW_MS } from './rate.guard';
import { WindowCounts } from './window-counts';

// Members are counted by key alone, since partners share one Wi-Fi address.
function rateOptions(settings: Settings, reflector: Reflector): ThrottlerModuleOptions {
  const keyHashOf = (context: ExecutionContext): string => bearerKeyHash(requestOf(context)) ?? '';
  return {
    storage: new WindowCounts(),
    setHeaders: false,
    throttlers: [
      {
        name: 'address',
        ttl: WINDOW_MS,
        limit: settings.OPEN_CALLS_PER_ADDRESS_PER_MINUTE,
        skipIf: (context) => !['anyone', 'any key'].includes(reflector.get(OpenTo, context.getHandler())),
      },
      {
        name: 'key',
        ttl: WINDOW_MS,
        limit: settings.CALLS_PER_KEY_PER_MINUTE,
        skipIf: (context) => keyHashOf(context) === '',
        getTracker: (_request, context) => keyHashOf(context),
      },
    ],
  };
}

@Module({
  imports: [ThrottlerModule.forRootAsync({ inject: [Settings, Reflector], useFactory: rateOptions })],
  providers: [RateGuard],
  exports: [RateGuard],
})
export class RatesModule {}
