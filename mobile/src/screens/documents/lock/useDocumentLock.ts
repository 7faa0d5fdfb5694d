import { Platform } from 'react-native';
import { usePorts } from '../../../context/PortsContext';
import type { Ports } from '../../../services/ports';
import { DocumentLock } from './documentLock';

// The module's pages and modals are in different navigators, so they have no common ancestor of their own.
const locksByPorts = new WeakMap<Ports, DocumentLock>();

export function useDocumentLock(): DocumentLock {
  const ports = usePorts();
  const lock = locksByPorts.get(ports) ?? new DocumentLock(ports, Platform.OS !== 'ios');
  locksByPorts.set(ports, lock);
  return lock;
}
