import type { ReactElement } from 'react';
import { TodayCard } from '../../../components/TodayCard';
import { useCountdowns } from '../hooks/useCountdowns';
import { selectTodayCountdowns } from '../rules/countdowns';
import { CountdownRow } from './CountdownRow';

const MAX_ROW_COUNT = 5;

export function SpecialDaysTodayCard(): ReactElement | null {
  const countdowns = useCountdowns();
  if (countdowns.length === 0) return null;
  const rows = selectTodayCountdowns(countdowns).slice(0, MAX_ROW_COUNT);

  return (
    <TodayCard
      icon="gift"
      title="Next special day"
      linkLabel="All days"
      destination={{ name: 'SpecialDays' }}
      isEmpty={rows.length === 0}
      emptyMessage="None coming up"
      divided
    >
      {rows.map((countdown) => (
        <CountdownRow key={countdown.specialDay.id} countdown={countdown} />
      ))}
    </TodayCard>
  );
}
