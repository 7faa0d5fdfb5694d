import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { LIMITS, type Envelope, type PullQuery, type PushRequest } from '@twofold/protocol';
import { ArrayMaxSize, IsOptional, IsString, Matches } from 'class-validator';
import { AreEnvelopes } from './envelopes.constraint';

export class PullDto implements PullQuery {
  @ApiPropertyOptional({ description: 'The latest commit that the phone has heard of.' })
  @IsOptional()
  @IsString()
  head?: string;

  @ApiPropertyOptional({ description: 'The cursor of the last page that the phone has saved.' })
  @IsOptional()
  @Matches(/^\d{0,15}$/, { message: '$property must be a cursor from this server' })
  since?: string;
}

export class PushDto extends PullDto implements PushRequest {
  @ApiProperty({
    type: 'array',
    maxItems: LIMITS.recordsPerPush,
    items: {
      type: 'object',
      properties: {
        id: { type: 'string', format: 'uuid' },
        updatedAt: { type: 'string', format: 'date-time' },
        rev: { type: 'string', format: 'uuid' },
        deleted: { type: 'boolean' },
        privateTo: { type: 'string', format: 'uuid', nullable: true },
        sealed: { type: 'string', format: 'byte' },
      },
    },
  })
  @ArrayMaxSize(LIMITS.recordsPerPush)
  @AreEnvelopes()
  records!: Envelope[];
}
