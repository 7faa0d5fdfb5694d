import { useEffect, useMemo, useState } from 'react';
import { Device } from '../device/device';
import { BLANK_DISK, writeDisk } from '../device/disk';
import { samples } from '../sample';
import { pairPhones } from '../sample/pairPhones';
import { connectDirectly } from '../stand-ins/browser/backend';
import { browserClock } from '../stand-ins/browser/clock';
import { MEMORY_SERVER_URL } from '../stand-ins/memoryBackend';

interface PhonePair {
  left: Device;
  right: Device;
  /** Both phones are off while their storage is replaced. */
  areOn: boolean;
  problem: string | null;
  loadSample: () => void;
  reset: () => void;
}

export function usePhonePair(serverUrl: string): PhonePair {
  const isInMemory = serverUrl === MEMORY_SERVER_URL;
  const prefix = isInMemory ? 'memory-' : '';
  const [left, right] = useMemo(() => [new Device(`${prefix}left`), new Device(`${prefix}right`)], [prefix]);
  // The in-memory server starts empty with each page, so its phones do too.
  const [job, setJob] = useState<'sample' | 'reset' | null>(isInMemory ? 'reset' : null);
  const [problem, setProblem] = useState<string | null>(null);

  // As an effect, this runs only once the frames are gone and neither app can write.
  useEffect(() => {
    if (!job) return;
    void (job === 'sample' ? installSample(left, right, serverUrl) : Promise.all([erase(left), erase(right)]))
      .then(
        () => setProblem(null),
        (error: Error) => setProblem(error.message),
      )
      .finally(() => setJob(null));
  }, [job, left, right, serverUrl]);

  return { left, right, areOn: !job, problem, loadSample: () => setJob('sample'), reset: () => setJob('reset') };
}

async function installSample(left: Device, right: Device, serverUrl: string): Promise<void> {
  const disks = await pairPhones({ serverUrl, connectBackend: connectDirectly, clock: browserClock(left) }, samples);
  await Promise.all([writeDisk(left, disks.owner), writeDisk(right, disks.partner)]);
}

function erase(device: Device): Promise<void> {
  device.resetSettings();
  return writeDisk(device, BLANK_DISK);
}
