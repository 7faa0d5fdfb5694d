import type { Area } from '../../navigation/area';
import { LoyaltyCardsTodayCard } from './components/LoyaltyCardsTodayCard';
import { loyaltyCardsKinds } from './kinds';
import { LoyaltyCardForm } from './LoyaltyCardForm';
import { LoyaltyCardScreen } from './LoyaltyCardScreen';
import { LoyaltyCardsScreen } from './LoyaltyCardsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    LoyaltyCards: { highlightId?: string } | undefined;
    LoyaltyCard: { cardId: string };
    LoyaltyCardForm: { cardId: string } | undefined;
  }
}

export const loyaltyCardsArea: Area = {
  id: 'loyaltyCards',
  title: 'Loyalty cards',
  icon: 'credit-card',
  home: 'LoyaltyCards',
  pages: { LoyaltyCards: LoyaltyCardsScreen },
  modals: { LoyaltyCard: LoyaltyCardScreen, LoyaltyCardForm },
  kinds: loyaltyCardsKinds,
  quickActions: [{ label: 'Show a loyalty card', icon: 'credit-card', destination: () => ({ name: 'LoyaltyCards' }) }],
  DashboardCard: LoyaltyCardsTodayCard,
};
