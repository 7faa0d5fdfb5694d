import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ErrorBody } from '@twofold/protocol';
import type { Response } from 'express';
import { answerFor } from './answer-for';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response<ErrorBody>>();
    // A phone that loses its signal in mid-transfer is no fault, and nobody is left to answer.
    if (response.req.socket.destroyed && !response.errored) return;

    const { status, code, message } = answerFor(error);
    if (response.headersSent || response.destroyed) return void response.destroy();

    // Many clients read no reply until they have sent the whole body, so the rest is let through and dropped.
    response.req.resume();
    response.status(status).json({ code, message });
  }
}
