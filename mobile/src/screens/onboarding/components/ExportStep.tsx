import type { ReactElement } from 'react';
import { ExportFlow } from '../../transfer/exports';
import { useSystemBack } from '../hooks/useSystemBack';

export function ExportStep({ onBack }: { onBack: () => void }): ReactElement {
  useSystemBack(onBack);
  return <ExportFlow onClose={onBack} />;
}
