import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { LIMITS, type Envelope, type PullQuery, type PushRequest } from '@twofold/protocol';
import { ArrayMaxSize, IsOptional, IsString, Matches } from 'class-validator';
import { PULL_CURSOR_PATTERN } from '../pull-cursor';
import { AreEnvelopes } from './envelopes.constraint';

const CURSOR_MESSAGE = '$property must be a cursor from this server';

class HeadDto {
  @ApiPropertyOptional({ description: 'The latest commit that the phone has heard of.' })
  @IsOptional()
  @IsString()
  head?: string;
}

export class PullDto extends HeadDto implements PullQuery {
  @ApiPropertyOptional({ description: 'The cursor of the last page that the phone has saved.' })
  @IsOptional()
  @Matches(PULL_CURSOR_PATTERN, { message: CURSOR_MESSAGE })
  since?: string;
}

export class PushDto extends HeadDto implements PushRequest {
  @ApiPropertyOptional({ description: 'The cursor of a phone that has applied every commit up to `head`.' })
  @IsOptional()
  @Matches(/^\d{0,15}$/, { message: CURSOR_MESSAGE })
  since?: string;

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
