import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatars } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { usePeople } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import { useVisibleAreas } from '../../navigation/AreasContext';
import { QuickActions } from './components/QuickActions';
import { SetupChecklist } from './components/SetupChecklist';
import { useSetupSteps } from './hooks/useSetupSteps';

export function TodayScreen(): ReactElement {
  const people = usePeople();
  const today = useToday();
  const formats = useFormats();
  const steps = useSetupSteps();
  const isSettingUp = steps.some(({ isDone }) => !isDone);
  const cards = useVisibleAreas().flatMap(({ id, DashboardCard }) => (DashboardCard ? <DashboardCard key={id} /> : []));

  return (
    <Screen title={<Avatars members={people.current} />}>
      <View>
        <Text variant="label" tone="accent">
          {formats.longDay(today)}
        </Text>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          Today at home
        </Text>
      </View>
      <QuickActions />
      {isSettingUp && <SetupChecklist steps={steps} />}
      {cards}
      {!isSettingUp && cards.length === 0 && <EmptyState icon="sun" message="Nothing is planned for today." />}
    </Screen>
  );
}
