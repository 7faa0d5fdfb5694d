import type { Ports } from '../services/ports';
import { requiredContext } from './requiredContext';

export const [PortsProvider, usePorts] = requiredContext<Ports>('Ports');
