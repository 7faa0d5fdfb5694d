import { Body, Controller, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { RecoveryReply } from '@twofold/protocol';
import { Caller, KeyHash, OpenTo } from '../access/access.decorators';
import type { Member } from '../access/member';
import { JsonBody } from '../http/json-body';
import { RecoveryProofDto, StoreRecoveryDto } from './dto/recovery.dto';
import type { RecoveryEntry } from './recovery-entry.entity';
import { RecoveryService } from './recovery.service';

@Controller('recovery')
export class RecoveryController {
  constructor(private readonly recovery: RecoveryService) {}

  @Put()
  @JsonBody()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Store the caller's recovery entry, replacing the previous one" })
  storeEntry(
    @Caller() member: Member,
    @KeyHash() keyHash: string,
    @Body() { proof, sealed }: StoreRecoveryDto,
  ): Promise<void> {
    return this.recovery.storeEntry(member, keyHash, proof, Buffer.from(sealed, 'base64'));
  }

  @Post('lookup')
  @OpenTo('any key')
  @JsonBody()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Read a recovery entry without claiming it' })
  async findEntry(@Body() { proof }: RecoveryProofDto): Promise<RecoveryReply> {
    return toReply(await this.recovery.findEntry(proof));
  }

  @Post('claim')
  @OpenTo('any key')
  @JsonBody()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: "Move the entry's member to the caller's device key" })
  async claimEntry(@KeyHash() keyHash: string, @Body() { proof }: RecoveryProofDto): Promise<RecoveryReply> {
    return toReply(await this.recovery.claimEntry(proof, keyHash));
  }
}

function toReply({ householdId, memberId, sealed }: RecoveryEntry): RecoveryReply {
  return { id: householdId, memberId, sealed: sealed.toString('base64') };
}
