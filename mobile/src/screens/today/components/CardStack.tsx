import { useCallback, useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { TodayCardRegistry } from '../../../components/TodayCard';
import type { AvailableCard } from '../hooks/useDashboardLayout';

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

  return (
    <TodayCardRegistry value={registerCard}>
      {cards.map(
        ({ area: { id, DashboardCard }, isVisible }) => isVisible && DashboardCard && <DashboardCard key={id} />,
      )}
      {hasEmptyState && mountedCount === 0 && (
        <EmptyState icon="sun" message="Nothing to show yet. Add something above, or choose your cards with Edit." />
      )}
    </TodayCardRegistry>
  );
}
