import { Module } from '@nestjs/common';
import { LoggerModule, type Params } from 'nestjs-pino';
import { Settings } from '../settings/settings';

// No route gets pino-http's middleware: it creates two child loggers and an async context for every request, logged
// or not. `createRequestLogger` logs requests instead.
function createLoggerParams({ LOG_LEVEL }: Settings): Params {
  return { forRoutes: [], pinoHttp: { level: LOG_LEVEL, base: null } };
}

@Module({ imports: [LoggerModule.forRootAsync({ inject: [Settings], useFactory: createLoggerParams })] })
export class LoggingModule {}
