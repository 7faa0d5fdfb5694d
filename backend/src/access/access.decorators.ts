import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { Member } from './member';

/** What the membership guard has learnt about a request. */
export interface CheckedRequest extends Request {
  keyHash?: string;
  member?: Member;
}

/** Who may call a route. Without it, a route is for the household's members. */
export const OpenTo = Reflector.createDecorator<'anyone' | 'any key' | 'owner'>();

export const requestOf = (context: ExecutionContext): CheckedRequest => context.switchToHttp().getRequest();

export const Caller = createParamDecorator((_data, context) => requestOf(context).member);
export const KeyHash = createParamDecorator((_data, context) => requestOf(context).keyHash);
