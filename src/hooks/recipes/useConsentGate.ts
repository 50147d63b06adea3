import { useState } from 'react';
import { useAiConsent } from '../../contexts/AiConsentContext';

/** `runWithConsent` asks for AI consent when it is missing, and runs `action` only if it is given. */
export function useConsentGate() {
  const { requestConsent } = useAiConsent();
  const [isConsentDeclined, setIsConsentDeclined] = useState(false);

  async function runWithConsent(action: () => void): Promise<void> {
    const isGranted = await requestConsent();
    setIsConsentDeclined(!isGranted);
    if (isGranted) action();
  }

  return { runWithConsent, isConsentDeclined };
}
