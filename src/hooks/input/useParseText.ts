import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorStatus } from '../../services/apiErrors';
import { parseText } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

/** Longer than the server's default timeout for a language model. */
const PARSE_TIMEOUT_MS = 25_000;

export function useParseText() {
  const queryClient = useQueryClient();
  const abortControllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    async mutationFn(text: string) {
      abortControllerRef.current = new AbortController();
      return (await parseText({ body: { text }, timeout: PARSE_TIMEOUT_MS, signal: abortControllerRef.current.signal }))
        .data;
    },
    onError(error) {
      // Consent was withdrawn on another phone.
      if (getErrorStatus(error) === 403) void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
  return {
    parse: mutation.mutateAsync,
    isParsing: mutation.isPending,
    abortParse: () => abortControllerRef.current?.abort(),
  };
}
