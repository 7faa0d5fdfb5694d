import { UseGuards, type CanActivate } from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { ApiError } from '../errors/api-error';

const SMALL_BODY_BYTES = 16 * 1024;

/** Zero for a body that is sent in chunks. */
export function declaredBytes(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

/**
 * Parses the route's JSON after the global guards, so that nothing is parsed for a rejected caller.
 * It is a guard because an interceptor adds an RxJS pipeline to every request.
 */
export function JsonBody(limit = SMALL_BODY_BYTES): MethodDecorator {
  const parse = promisify(json({ limit, inflate: false }));
  const guard: CanActivate = {
    async canActivate(context) {
      const http = context.switchToHttp();
      const request = http.getRequest<Request>();
      // The parser would refuse it too, but only once all of it had arrived.
      if (declaredBytes(request) > limit) throw new ApiError('too_large');
      await parse(request, http.getResponse<Response>());
      return true;
    },
  };
  return UseGuards(guard);
}
