import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOperation, ApiParam } from '@nestjs/swagger';
import type { HouseholdReply } from '@twofold/protocol';
import { Caller, KeyHash, OpenTo } from '../access/access.decorators';
import type { Member } from '../access/member';
import { JsonBody } from '../http/json-body';
import { MemberDto } from './dto/member.dto';
import { RosterService } from './roster.service';

@Controller('households')
export class RosterController {
  constructor(private readonly roster: RosterService) {}

  @Post()
  @OpenTo('any key')
  @JsonBody()
  @ApiOperation({ summary: 'Register a household, with the caller as its owner' })
  async register(@KeyHash() keyHash: string, @Body() { memberId }: MemberDto): Promise<HouseholdReply> {
    return { id: await this.roster.register(keyHash, memberId) };
  }

  @Delete(':householdId')
  @OpenTo('owner')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Stop sharing: remove the partner and any invite' })
  @ApiParam({ name: 'householdId', format: 'uuid' })
  stopSharing(@Caller() owner: Member): Promise<void> {
    return this.roster.stopSharing(owner);
  }

  @Delete(':householdId/members/me')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Leave, which erases the household of an owner who is alone' })
  @ApiParam({ name: 'householdId', format: 'uuid' })
  leave(@Caller() member: Member): Promise<void> {
    return this.roster.leave(member);
  }
}
