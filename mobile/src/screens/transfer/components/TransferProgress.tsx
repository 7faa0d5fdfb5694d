import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useKeepAwake } from '../../../hooks/useKeepAwake';

/** Keeps the display on while mounted, because the system suspends the work in a locked phone. */
export function TransferProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  useKeepAwake();
  return (
    <Card>
      <Text variant="label">{`${label} · ${Math.round(fraction * 100)}%`}</Text>
      <ProgressBar label={label} value={fraction} />
    </Card>
  );
}
