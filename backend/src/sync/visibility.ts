import type { Stamp } from '@twofold/protocol';

export function isVisibleTo(memberId: string, { privateTo }: Pick<Stamp, 'privateTo'>): boolean {
  return privateTo === null || privateTo === memberId;
}
