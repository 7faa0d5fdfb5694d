import { memo, useCallback, useState, type ComponentType, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { TodayCardRegistry } from '../../../components/TodayCard';
import { useArePreloaded } from '../hooks/useArePreloaded';
import type { AvailableCard } from '../hooks/useDashboardLayout';

/** Enough to fill the first screen. The other cards load their records after the first frame. */
const INITIAL_CARD_COUNT = 4;

interface CardStackProps {
  cards: readonly AvailableCard[];
  /** Whether to show the empty state when every card renders null. */
  hasEmptyState: boolean;
}

export function CardStack({ cards, hasEmptyState }: CardStackProps): ReactElement {
  const [mountedCount, setMountedCount] = useState(0);
  const registerCard = useCallback(() => {
    setMountedCount((count) => count + 1);
    return () => setMountedCount((count) => count - 1);
  }, []);

  const visibleCards = cards.filter(({ isVisible }) => isVisible);
  const isComplete = useArePreloaded(visibleCards.slice(INITIAL_CARD_COUNT).flatMap(({ area }) => area.kinds));
  const renderedCards = isComplete ? visibleCards : visibleCards.slice(0, INITIAL_CARD_COUNT);

  return (
    <TodayCardRegistry value={registerCard}>
      {renderedCards.map(
        ({ area: { id, DashboardCard } }) => DashboardCard && <MemoizedCard key={id} Card={DashboardCard} />,
      )}
      {isComplete && hasEmptyState && mountedCount === 0 && (
        <EmptyState icon="sun" message="Nothing to show yet. Add something above, or choose your cards with Edit." />
      )}
    </TodayCardRegistry>
  );
}

const MemoizedCard = memo(function MemoizedCard({ Card }: { Card: ComponentType }): ReactElement {
  return <Card />;
});
