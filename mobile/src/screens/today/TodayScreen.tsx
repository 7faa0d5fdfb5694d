import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatars } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useToast } from '../../context/ToastContext';
import { useFormats } from '../../hooks/useFormats';
import { usePeople } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { CardStack } from './components/CardStack';
import { FormerPartnerNotice } from './components/FormerPartnerNotice';
import { QuickActions } from './components/QuickActions';
import { SetupChecklist } from './components/SetupChecklist';
import { useDashboardLayout } from './hooks/useDashboardLayout';
import { useSetupProgress } from './hooks/useSetupProgress';

/** With this many steps done the household is in use, and the checklist moves below the cards. */
const IN_USE_STEP_COUNT = 3;

export function TodayScreen(): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const today = useToday();
  const formats = useFormats();
  const toast = useToast();
  const { open } = useNavigate();
  const { availableCards, isChecklistDismissed, updateLayout } = useDashboardLayout();
  const progress = useSetupProgress();
  const hasChecklist = progress.openSteps.length > 0 && !isChecklistDismissed;
  const isInUse = progress.doneCount >= IN_USE_STEP_COUNT;

  function handleDismiss(): void {
    updateLayout({ isChecklistDismissed: true });
    toast('Checklist hidden', { onUndo: () => updateLayout({ isChecklistDismissed: false }) });
  }

  const checklist = hasChecklist && <SetupChecklist {...progress} onDismiss={handleDismiss} />;

  return (
    <Screen title={<Avatars members={people.current} />}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="label" tone="accent">
            {formats.longDay(today)}
          </Text>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            Today at home
          </Text>
        </View>
        <TextLink label="Edit" onPress={() => open({ name: 'EditToday' })} />
      </View>
      <QuickActions />
      <FormerPartnerNotice />
      {!isInUse && checklist}
      <CardStack cards={availableCards} hasEmptyState={!hasChecklist} />
      {isInUse && checklist}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  titles: { flex: 1 },
}));
