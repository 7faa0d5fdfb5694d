import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { HouseholdCard } from './components/HouseholdCard';
import { PartingButton } from './components/PartingButton';
import { PeopleCard } from './components/PeopleCard';
import { RecoveryCard } from './components/RecoveryCard';
import { SyncCard } from './components/SyncCard';
import { TransferCard } from './components/TransferCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <HouseholdCard />
      <PeopleCard />
      <RecoveryCard />
      <TransferCard />
      <SyncCard />
      <PartingButton />
    </Screen>
  );
}
