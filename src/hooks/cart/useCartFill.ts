import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { CartFill } from '../../cart/CartFill';
import { useSyncActions } from '../../contexts/SyncContext';
import type { CartProfileDto, CreateCartRunDto } from '../../services/generated';

/** Starts a fill on mount and cancels it on unmount. `restart` replaces it with a new one. */
export function useCartFill(profile: CartProfileDto, target: CreateCartRunDto) {
  const { sendOutbox } = useSyncActions();
  const createFill = () => new CartFill(profile, target, sendOutbox);
  const [fill, setFill] = useState(createFill);

  useEffect(() => {
    void fill.start();
    return () => fill.cancel();
  }, [fill]);

  return { fill, state: useStore(fill.store), restart: () => setFill(createFill()) };
}
