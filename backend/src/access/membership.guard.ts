import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../errors/api-error';
import { isId } from '../validation/formats';
import { OpenTo, requestOf } from './access.decorators';
import { AccessService } from './access.service';
import type { Member } from './member';
import { bearerKeyHash } from './secrets';

/** Stands before every route. */
@Injectable()
export class MembershipGuard implements CanActivate {
  constructor(
    private readonly access: AccessService,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.get(OpenTo, context.getHandler());
    if (audience === 'anyone') return true;

    const request = requestOf(context);
    const keyHash = bearerKeyHash(request);
    if (!keyHash) throw new ApiError('unauthorized');
    request.keyHash = keyHash;

    const standing = await this.access.getStanding(keyHash);
    if (standing === 'unauthorized' && audience === 'any key') return true;
    if (typeof standing === 'string') throw new ApiError(standing);

    if ('householdId' in request.params) assertOwnHousehold(standing, request.params.householdId);
    if (audience === 'owner' && standing.id !== standing.household.ownerId) throw new ApiError('forbidden');
    request.member = standing;
    return true;
  }
}

function assertOwnHousehold(member: Member, id: unknown): void {
  if (!isId(id)) throw new ApiError('malformed', "The household's id must be a lower-case UUID.");
  if (id !== member.household.id) throw new ApiError('forbidden', 'This is not your household.');
}
