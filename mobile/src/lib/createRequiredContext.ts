import { createContext, use, type Provider } from 'react';

/** Returns a provider and a hook that throws when it is called outside that provider. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`The ${name} context has no provider.`);
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
