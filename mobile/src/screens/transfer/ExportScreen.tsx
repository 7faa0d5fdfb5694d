import type { ReactElement } from 'react';
import { useHome } from '../../context/HomeContext';
import { useNavigate } from '../../navigation/useNavigate';
import { ExportFlow } from './ExportFlow';

export function ExportScreen(): ReactElement {
  return <ExportFlow home={useHome()} onClose={useNavigate().back} />;
}
