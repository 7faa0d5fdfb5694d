import { Module } from '@nestjs/common';
import { LoggerModule, type Params } from 'nestjs-pino';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { Settings } from '../settings/settings';

type RoutedRequest = IncomingMessage & { route?: { path: string } };

// The route's pattern stands in for the URL, which can hold an invite token.
function describeCall(
  request: RoutedRequest,
  response: ServerResponse,
  { responseTime }: { responseTime: number },
): object {
  return { method: request.method, route: request.route?.path, status: response.statusCode, ms: responseTime };
}

function loggerParams({ LOG_LEVEL }: Settings): Params {
  return {
    forRoutes: ['{*unknown}'],
    pinoHttp: {
      level: LOG_LEVEL,
      base: null,
      quietReqLogger: true,
      quietResLogger: true,
      customLogLevel: (_request, { statusCode }) => (statusCode >= 500 ? 'warn' : statusCode >= 400 ? 'info' : 'debug'),
      customSuccessObject: describeCall,
      customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
        describeCall(request, response, timing),
    },
  };
}

@Module({ imports: [LoggerModule.forRootAsync({ inject: [Settings], useFactory: loggerParams })] })
export class LoggingModule {}
