import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { HouseholdReply, InviteReply, SealedBody } from '@twofold/protocol';
import { Caller, KeyHash, OpenTo } from '../access/access.decorators';
import type { Member } from '../access/member';
import { JsonBody } from '../http/json-body';
import { MemberDto } from '../roster/dto/member.dto';
import { InvitePathDto, SealedInviteDto } from './dto/invite.dto';
import { InvitesService } from './invites.service';

@Controller('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post()
  @OpenTo('owner')
  @JsonBody()
  @ApiOperation({ summary: 'Invite a partner, replacing the pending invite' })
  issue(@Caller() owner: Member, @Body() { sealed }: SealedInviteDto): Promise<InviteReply> {
    return this.invites.issue(owner, Buffer.from(sealed, 'base64'));
  }

  @Delete()
  @OpenTo('owner')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Withdraw the pending invite' })
  withdraw(@Caller() owner: Member): Promise<void> {
    return this.invites.withdraw(owner);
  }

  @Get(':token')
  @OpenTo('any key')
  @ApiOperation({ summary: "Read an invite's sealed part without using it up" })
  async read(@Param() { token }: InvitePathDto): Promise<SealedBody> {
    return { sealed: (await this.invites.read(token)).toString('base64') };
  }

  @Post(':token/accept')
  @OpenTo('any key')
  @JsonBody()
  @ApiOperation({ summary: 'Join the household as its partner' })
  async accept(
    @KeyHash() keyHash: string,
    @Param() { token }: InvitePathDto,
    @Body() { memberId }: MemberDto,
  ): Promise<HouseholdReply> {
    return { id: await this.invites.accept(token, keyHash, memberId) };
  }
}
