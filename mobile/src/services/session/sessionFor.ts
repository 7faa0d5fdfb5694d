import type { KeyValueStorage } from '../ports/storage';
import { Session } from './session';
import type { Module, SessionPorts } from './state';

const sessions = new WeakMap<KeyValueStorage, Session>();

/**
 * The one session of a phone's storage. The app and the background task both get theirs here, so that two replicas
 * never write the same pages. The background task is `sessionFor(ports, areas).syncOnce()`.
 */
export function sessionFor(ports: SessionPorts, modules: readonly Module[]): Session {
  const session = sessions.get(ports.storage) ?? new Session(ports, modules);
  sessions.set(ports.storage, session);
  return session;
}
