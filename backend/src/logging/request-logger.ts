import type { RequestHandler } from 'express';
import type { Logger } from 'nestjs-pino';

function getLogMethod(statusCode: number): 'warn' | 'log' | 'debug' {
  if (statusCode >= 500) return 'warn';
  return statusCode >= 400 ? 'log' : 'debug';
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger[getLogMethod(response.statusCode)]({
        msg: response.writableEnded ? 'request completed' : 'request aborted',
        method: request.method,
        // The route's pattern, because the URL can hold an invite token.
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
