import { useEffect, useEffectEvent } from 'react';

/** Imports what another app shared, without a further tap. */
export function useImportOnMount<Source>(source: Source | undefined, importSource: (source: Source) => unknown): void {
  const startImport = useEffectEvent(importSource);
  useEffect(() => {
    if (source !== undefined) startImport(source);
  }, [source]);
}
