import { createContext, use, type Provider } from 'react';

/** A context with no default: using it outside its provider is a bug, and says so. */
export function requiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is used outside its provider.`);
    return value;
  }

  return [Context.Provider, useValue];
}
