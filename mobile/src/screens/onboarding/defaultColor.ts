import type { Invitation } from '../../services/session/invitation';
import { memberColors } from '../../theme/colors';

/** Never the inviter's colour, and a former member's only if no other is left. */
export function chooseDefaultColor(
  { inviter, formerMemberColors }: Pick<Invitation, 'inviter' | 'formerMemberColors'>,
  preferredColor: string | undefined,
): string | undefined {
  const candidates = [preferredColor, ...memberColors.map(({ value }) => value)]
    .filter((color) => color !== undefined)
    .filter((color) => color !== inviter.color);
  return candidates.find((color) => !formerMemberColors.includes(color)) ?? candidates[0];
}
