import { httpBackend } from '@twofold/mobile/adapters/httpBackend';
import {
  type Backend,
  type ConnectBackend,
  type SocketListener,
  Unreachable,
} from '@twofold/mobile/src/services/ports/backend';
import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';
import type { Device } from '../../device/device';
import { axiosFileMover } from '../axiosFileMover';
import { MEMORY_SERVER_URL } from '../memoryBackend';
import { guardCalls } from './guardCalls';
import { airplaneMode, overTheAir } from './network';
import { connectToPageServer } from './pageServer';

const connectOverHttp = httpBackend({ WebSocket, fileMover: axiosFileMover });

export const connectDirectly: ConnectBackend = (serverUrl, deviceKey) =>
  serverUrl === MEMORY_SERVER_URL ? connectToPageServer(deviceKey) : connectOverHttp(serverUrl, deviceKey);

/** The real connection, which airplane mode cuts: its calls fail and its socket closes. */
export function browserBackend(device: Device): ConnectBackend {
  return (serverUrl, deviceKey) => {
    const backend = connectDirectly(serverUrl, deviceKey);
    return guardCalls(
      backend,
      (call) => overTheAir(device, call, new Unreachable()),
      (listener) => listenOverTheAir(device, backend, listener),
    );
  };
}

function listenOverTheAir(device: Device, backend: Backend, { onFrame, onClose }: SocketListener): Unsubscribe {
  if (device.get(airplaneMode)) {
    const failure = setTimeout(onClose);
    return () => clearTimeout(failure);
  }

  const unwatch = device.watch(airplaneMode, (isOn) => isOn && drop());
  const hangUp = backend.listen({ onFrame, onClose: drop });

  function unsubscribe(): void {
    unwatch();
    hangUp();
  }

  function drop(): void {
    unsubscribe();
    onClose();
  }

  return unsubscribe;
}
