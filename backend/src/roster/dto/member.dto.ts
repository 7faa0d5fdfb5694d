import type { MemberRequest } from '@twofold/protocol';
import { IsId } from '../../validation/formats';

export class MemberDto implements MemberRequest {
  @IsId()
  memberId!: string;
}
