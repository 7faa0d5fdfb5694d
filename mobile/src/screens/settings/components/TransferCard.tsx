import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { SettingRow } from './SettingRow';

export function TransferCard(): ReactElement {
  return (
    <Card icon="archive" title="Your data" divided>
      <SettingRow title="Import" value="Calendars, cards" opens={{ name: 'Import' }} />
      <SettingRow title="Export" value="Everything, as a zip" opens={{ name: 'Export' }} />
    </Card>
  );
}
