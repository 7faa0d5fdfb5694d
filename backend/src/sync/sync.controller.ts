import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { LIMITS, type PullReply, type PushReply } from '@twofold/protocol';
import { Caller } from '../access/access.decorators';
import type { Member } from '../access/member';
import { JsonBody } from '../http/json-body';
import { PullDto, PushDto } from './dto/sync.dto';
import { PullService } from './pull.service';
import { PushService } from './push.service';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pulls: PullService,
    private readonly pushes: PushService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Pull the next page of changed records' })
  pull(@Caller() member: Member, @Query() query: PullDto): Promise<PullReply> {
    return this.pulls.pull(member, query);
  }

  @Post()
  @JsonBody(LIMITS.pushBytes)
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Push edits' })
  push(@Caller() member: Member, @Body() request: PushDto): Promise<PushReply> {
    return this.pushes.push(member, request);
  }
}
