import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { useHousehold } from '../../../hooks/useHousehold';
import { useAreas, useVisibleAreas } from '../../../navigation/AreasContext';
import { currencyName } from '../currencies';
import { SettingRow } from './SettingRow';

export function HouseholdCard(): ReactElement {
  const { name, currency } = useHousehold();
  const hidden = useAreas().length - useVisibleAreas().length;

  return (
    <Card icon="home" title="Household" divided>
      <SettingRow title="Name" value={name} opens={{ name: 'HouseholdNameForm' }} />
      <SettingRow title="Currency" value={currencyName(currency)} opens={{ name: 'Currency' }} />
      <SettingRow title="Modules" value={hidden > 0 ? `${hidden} hidden` : 'All shown'} opens={{ name: 'Modules' }} />
    </Card>
  );
}
