import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createPerson, deletePerson, getPeople, updatePerson, type SavePersonDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

export function usePeople() {
  return useQuery({ ...PERSISTED_QUERY, queryKey: queryKeys.people, queryFn: async () => (await getPeople()).data });
}

/** Creates a person when `id` is undefined. */
export function useSavePerson(id: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SavePersonDto) => (id ? updatePerson({ path: { id }, body }) : createPerson({ body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.people }),
  });
}

export function useDeletePerson() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deletePerson({ path: { id } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.people }),
  });
}
