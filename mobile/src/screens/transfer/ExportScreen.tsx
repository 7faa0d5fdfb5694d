import type { ReactElement } from 'react';
import { useNavigate } from '../../navigation/useNavigate';
import { ExportFlow } from './ExportFlow';

export function ExportScreen(): ReactElement {
  return <ExportFlow onClose={useNavigate().back} />;
}
