import { ApiProperty } from '@nestjs/swagger';
import type { RecoveryProofRequest, StoreRecoveryRequest } from '@twofold/protocol';
import { Matches } from 'class-validator';
import { IsSealed } from '../../validation/formats';

export class RecoveryProofDto implements RecoveryProofRequest {
  @ApiProperty()
  @Matches(/^[\w-]{43}$/, { message: '$property must be 32 bytes as unpadded base64url' })
  proof!: string;
}

export class StoreRecoveryDto extends RecoveryProofDto implements StoreRecoveryRequest {
  @IsSealed()
  sealed!: string;
}
