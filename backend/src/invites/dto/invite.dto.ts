import { ApiProperty } from '@nestjs/swagger';
import type { SealedBody } from '@twofold/protocol';
import { IsString } from 'class-validator';
import { IsSealed } from '../../validation/formats';

export class SealedInviteDto implements SealedBody {
  @IsSealed()
  sealed!: string;
}

export class InvitePathDto {
  @ApiProperty()
  @IsString()
  token!: string;
}
