import type { Area } from '../../navigation/area';
import { changeSources } from './alerts';
import { LoyaltyCardsTodayCard } from './components/LoyaltyCardsTodayCard';
import { guide } from './guide';
import { loyaltyCardsKinds } from './kinds';
import { LoyaltyCardForm } from './LoyaltyCardForm';
import { LoyaltyCardScreen } from './LoyaltyCardScreen';
import { LoyaltyCardsScreen } from './LoyaltyCardsScreen';
import { listSearchEntries } from './search';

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
  tabTitle: 'Cards',
  icon: 'credit-card',
  home: 'LoyaltyCards',
  pages: { LoyaltyCards: LoyaltyCardsScreen },
  modals: { LoyaltyCard: LoyaltyCardScreen, LoyaltyCardForm },
  kinds: loyaltyCardsKinds,
  quickActions: [
    {
      label: 'Show a loyalty card',
      icon: 'credit-card',
      destination: () => ({ name: 'LoyaltyCards' }),
      isFeatured: true,
    },
  ],
  DashboardCard: LoyaltyCardsTodayCard,
  guide,
  listSearchEntries,
  changeSources,
};
