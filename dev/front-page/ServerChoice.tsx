import type { ReactElement } from 'react';
import { writeAddress } from '../device/address';
import { pageServer } from '../stand-ins/browser/pageServer';
import { MEMORY_SERVER_URL, type Switches } from '../stand-ins/memoryBackend';

const FAULTS: Record<string, Switches> = {
  'No faults': {},
  'Three-second delay': { delayMs: 3000 },
  'Never answers': { isSilent: true },
  'Loses its replies': { losesReplies: true },
  Unreachable: { error: 'unreachable' },
  '401 Unknown key': { error: 'unauthorized' },
  '409 Household full': { error: 'household_full', only: ['createInvite', 'acceptInvite'] },
  '507 Storage full': { error: 'storage_full', only: ['push', 'uploadFile'] },
};

export function ServerChoice({ isInMemory }: { isInMemory: boolean }): ReactElement {
  return (
    <>
      <select
        aria-label="Server"
        value={isInMemory ? MEMORY_SERVER_URL : ''}
        onChange={(event) => location.assign(writeAddress({ server: event.target.value }))}
      >
        <option value="">Real server</option>
        <option value={MEMORY_SERVER_URL}>In-memory server</option>
      </select>
      {isInMemory && (
        <select aria-label="Fault" onChange={(event) => pageServer().faults.set(FAULTS[event.target.value] ?? {})}>
          {Object.keys(FAULTS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      )}
    </>
  );
}
