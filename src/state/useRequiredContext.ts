import { useContext, type Context } from 'react';

/** Reads a context whose default value is null, and throws when it has no provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}
