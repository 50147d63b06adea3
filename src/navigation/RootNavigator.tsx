import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { AiConsentProvider } from '../contexts/AiConsentContext';
import { DraftProvider } from '../contexts/DraftContext';
import { ProductInfoProvider, ProductInfoSheet } from '../contexts/ProductInfoContext';
import { AccountQueryProvider, SignedOutQueryProvider } from '../contexts/QueryProviders';
import { useSessionState } from '../contexts/SessionContext';
import { SyncProvider } from '../contexts/SyncContext';
import { SignedInTasks, SignedOutTasks } from './SessionTasks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator() {
  const { session } = useSessionState();
  if (!session) {
    return (
      <SignedOutQueryProvider>
        <ThemedNavigationContainer>
          <SignedOutNavigator />
          <SignedOutTasks />
        </ThemedNavigationContainer>
      </SignedOutQueryProvider>
    );
  }
  // Sheets render at BottomSheetModalProvider, so every provider that their content reads goes above it.
  return (
    <AccountQueryProvider key={session.token}>
      <SyncProvider>
        <AiConsentProvider>
          <DraftProvider>
            <ThemedNavigationContainer>
              <ProductInfoProvider>
                <BottomSheetModalProvider>
                  <SignedInNavigator />
                  <ProductInfoSheet />
                </BottomSheetModalProvider>
              </ProductInfoProvider>
              <SignedInTasks />
            </ThemedNavigationContainer>
          </DraftProvider>
        </AiConsentProvider>
      </SyncProvider>
    </AccountQueryProvider>
  );
}
