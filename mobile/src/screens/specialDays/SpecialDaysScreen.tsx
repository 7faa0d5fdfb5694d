import { useMemo, type ReactElement } from 'react';
import { Button, type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { CountdownCard } from './components/CountdownCard';
import { CountdownRow } from './components/CountdownRow';
import { useCountdowns } from './hooks/useCountdowns';
import { useDeleteSpecialDay } from './hooks/useDeleteSpecialDay';
import { findSoonestPinned, type Countdown } from './rules/countdowns';
import { groupCountdownsByMonth } from './rules/sections';

const getKey = ({ specialDay }: Countdown): string => specialDay.id;

export function SpecialDaysScreen({ route: { params } }: ScreenProps<'SpecialDays'>): ReactElement {
  const countdowns = useCountdowns();
  const formats = useFormats();
  const deleteSpecialDay = useDeleteSpecialDay();
  const { open } = useNavigate();
  const sections = useMemo(() => groupCountdownsByMonth(countdowns, formats), [countdowns, formats]);
  const pinned = findSoonestPinned(countdowns);
  const addAction: Action = { icon: 'plus', label: 'Add special day', onPress: () => open({ name: 'SpecialDayForm' }) };

  if (countdowns.length === 0) {
    return (
      <Screen title="Special days" footer={<Button {...addAction} />}>
        <EmptyState icon="gift" message="Count down to birthdays, anniversaries and trips." />
      </Screen>
    );
  }

  return (
    <Screen title="Special days" scroll={false} footer={<Button {...addAction} />}>
      <ItemList
        sections={sections}
        counted={false}
        keyOf={getKey}
        highlightKey={params?.highlightId}
        header={
          pinned && (
            <Touchable onPress={() => open({ name: 'SpecialDay', params: { specialDayId: pinned.specialDay.id } })}>
              <CountdownCard countdown={pinned} maxTitleLines={2} />
            </Touchable>
          )
        }
        renderItem={(countdown, highlighted) => (
          <SwipeToDelete onDelete={() => deleteSpecialDay(countdown.specialDay.id)}>
            <CountdownRow countdown={countdown} highlighted={highlighted} />
          </SwipeToDelete>
        )}
      />
    </Screen>
  );
}
