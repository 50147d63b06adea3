import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePlatform } from '../contexts/PlatformContext';

/** Keeps the display on while the calling component is on the focused screen. */
export function useKeepAwake(): void {
  const { keepAwake } = usePlatform();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
