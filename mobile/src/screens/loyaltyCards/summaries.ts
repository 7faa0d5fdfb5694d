import type { Summary, SummaryContext } from '../../navigation/summary';
import type { LoyaltyCard } from './kinds';

export function summarizeCard({ id, programme, ownerMemberId }: LoyaltyCard, { people }: SummaryContext): Summary {
  const owner = people.byId.get(ownerMemberId);
  return {
    title: programme,
    details: [owner ? `${owner.displayName}’s card` : 'Shared card'],
    destination: { name: 'LoyaltyCards', params: { highlightId: id } },
  };
}
