import type { StoreApi } from 'zustand/vanilla';
import { CartError } from './CartError';

interface WaitOptions {
  signal: AbortSignal;
  timeoutMs?: number;
}

/** Resolves with the first value of `select` that is not undefined. An error that `select` throws rejects it. */
export function waitForState<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | undefined,
  { signal, timeoutMs }: WaitOptions,
): Promise<Value> {
  let removeListeners: () => void;
  return new Promise<Value>((resolve, reject) => {
    function checkState() {
      try {
        if (signal.aborted) throw new CartError('cancelled', 'The wait was aborted');
        const value = select(store.getState());
        if (value !== undefined) resolve(value);
      } catch (error) {
        reject(error);
      }
    }
    const rejectAsTimedOut = () => reject(new CartError('siteUnreachable', `No result within ${timeoutMs} ms`));
    const timer = timeoutMs === undefined ? undefined : setTimeout(rejectAsTimedOut, timeoutMs);
    const unsubscribe = store.subscribe(checkState);
    signal.addEventListener('abort', checkState);
    removeListeners = () => {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', checkState);
    };
    checkState();
  }).finally(() => removeListeners());
}
