import { type Backend, Rejected, Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { MemoryServer } from '../memoryBackend';
import { guardCalls } from './guardCalls';

declare global {
  interface Window {
    memoryServer?: MemoryServer;
  }
}

/** The in-memory server. It lives in the front page, so that both phones' frames reach the same one. */
export function pageServer(): MemoryServer {
  return (window.parent.memoryServer ??= new MemoryServer({ now: Date.now, timeZone: () => 'UTC' }));
}

// Each frame has its own copy of the error classes, and the app tells them apart with `instanceof`.
function rethrowInThisFrame(error: Rejected | Unreachable): never {
  throw 'code' in error ? new Rejected(error.code, error.message) : new Unreachable({ cause: error });
}

export function connectToPageServer(deviceKey: string): Backend {
  const backend = pageServer().connect(deviceKey);
  return guardCalls(
    backend,
    (call) => call().catch(rethrowInThisFrame),
    (listener) => {
      const unsubscribe = backend.listen(listener);
      addEventListener('pagehide', unsubscribe);
      return unsubscribe;
    },
  );
}
