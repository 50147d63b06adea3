import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  RequiredContext.displayName = name;
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
