import { UseInterceptors, type NestInterceptor } from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { ApiError } from '../errors/api-error';

const SMALL_BODY_BYTES = 16 * 1024;

/** Zero for a body that is sent in chunks. */
export function declaredBytes(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

/** Reads the route's JSON after the guards, so that nothing is parsed for a caller who is turned away. */
export function JsonBody(limit = SMALL_BODY_BYTES): MethodDecorator {
  const parse = promisify(json({ limit, inflate: false }));
  const interceptor: NestInterceptor = {
    async intercept(context, next) {
      const http = context.switchToHttp();
      const request = http.getRequest<Request>();
      // The parser would refuse it too, but only once all of it had arrived.
      if (declaredBytes(request) > limit) throw new ApiError('too_large');
      await parse(request, http.getResponse<Response>());
      return next.handle();
    },
  };
  return UseInterceptors(interceptor);
}
