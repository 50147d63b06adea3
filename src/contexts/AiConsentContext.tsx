import { useEffect, useState, type ReactNode } from 'react';
import { showErrorToast } from '../components/Toast';
import { useAccount } from '../hooks/account/useAccount';
import { useSetAiConsent } from '../hooks/account/useSetAiConsent';
import { AiConsentDialog } from '../screens/input/AiConsentDialog';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

const HAS_ANSWERED_KEY = 'hasAnsweredAiConsent';

interface AiConsentValue {
  hasConsent: boolean;
  /** For a feature that needs AI. Without consent it shows the modal, and resolves to whether consent is now given. */
  requestConsent(): Promise<boolean>;
  /** For input that also works without AI. It shows the modal only to a person who has never answered. */
  requestConsentOnce(): Promise<boolean>;
}

const [AiConsentContext, useAiConsent] = createRequiredContext<AiConsentValue>('AiConsentContext');
export { useAiConsent };

export function AiConsentProvider({ children }: { children: ReactNode }) {
  const { storage } = useSession();
  const hasConsent = useAccount().hasAiConsent;
  const consentUpdate = useSetAiConsent();
  const [request, setRequest] = useState<{ resolve: (isGranted: boolean) => void } | null>(null);

  useEffect(() => {
    if (hasConsent) void storage.setItem(HAS_ANSWERED_KEY, 'true');
  }, [hasConsent, storage]);

  async function requestConsent(): Promise<boolean> {
    return hasConsent || new Promise(resolve => setRequest({ resolve }));
  }

  async function requestConsentOnce(): Promise<boolean> {
    return hasConsent || ((await storage.getItem(HAS_ANSWERED_KEY)) === null && requestConsent());
  }

  function resolveRequest(isGranted: boolean) {
    request?.resolve(isGranted);
    setRequest(null);
  }

  function grantConsent() {
    consentUpdate.mutate(true, {
      onSuccess: () => resolveRequest(true),
      onError(error) {
        resolveRequest(false);
        showErrorToast(error);
      },
    });
  }

  function declineConsent() {
    void storage.setItem(HAS_ANSWERED_KEY, 'true');
    resolveRequest(false);
  }

  return (
    <AiConsentContext value={{ hasConsent, requestConsent, requestConsentOnce }}>
      {children}
      <AiConsentDialog
        isVisible={request !== null}
        isSaving={consentUpdate.isPending}
        onAllow={grantConsent}
        onDecline={declineConsent}
      />
    </AiConsentContext>
  );
}
