import { useMutation } from '@tanstack/react-query';
import { useSessionState } from '../../contexts/SessionContext';
import { requestSignInCode, verifySignInCode, type VerifyCodeDto } from '../../services/generated';

export function useRequestSignInCode() {
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ body: { email } }) });
}

export function useVerifySignInCode() {
  const { startSession } = useSessionState();
  return useMutation({
    mutationFn: async (body: VerifyCodeDto) => startSession((await verifySignInCode({ body })).data),
  });
}
