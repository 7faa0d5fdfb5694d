import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { useRecords } from '../../../hooks/useRecords';
import { useVisibleAreas } from '../../../navigation/AreasContext';
import { useNavigate } from '../../../navigation/useNavigate';

export function QuickActions(): ReactElement | null {
  const records = useRecords();
  const { open } = useNavigate();
  const shortcuts = useVisibleAreas().flatMap(({ quickAction }) => quickAction ?? []);
  if (shortcuts.length === 0) return null;

  return (
    <Columns>
      {shortcuts.map(({ label, icon, destination }, position) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={position === 0 ? 'primary' : 'tinted'}
          onPress={() => open(destination(records))}
        />
      ))}
    </Columns>
  );
}
