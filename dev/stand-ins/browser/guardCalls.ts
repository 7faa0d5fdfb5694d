import type { Backend } from '@twofold/mobile/src/services/ports/backend';

export type Guard = <Reply>(call: () => Promise<Reply>) => Promise<Reply>;

/** The same backend with every call passed through `guard`, and with `listen` as its socket. */
export function guardCalls(backend: Backend, guard: Guard, listen: Backend['listen']): Backend {
  return new Proxy(backend, {
    get(target, name) {
      if (name === 'listen') return listen;
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => guard(() => member.apply(target, args) as Promise<unknown>);
    },
  });
}
