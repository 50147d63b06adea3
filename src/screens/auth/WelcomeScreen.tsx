import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { TextField } from '../../components/TextField';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { useSessionState } from '../../contexts/SessionContext';
import { useRequestSignInCode } from '../../hooks/account/useSignIn';
import type { SignedOutScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/apiErrors';
import { WelcomeArtwork } from './WelcomeArtwork';

/** Narrower than this, a line of the headline does not fit at the display size. */
const DISPLAY_HEADLINE_MIN_WIDTH = 385;
/** Keeps the button below the field above the keyboard too. */
const KEYBOARD_CLEARANCE = 84;

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { hasExpired } = useSessionState();
  const { pendingLink } = usePendingLink();
  const [emailText, setEmailText] = useState('');
  const codeRequest = useRequestSignInCode();

  function submitEmail() {
    const email = emailText.trim();
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingTop: 12, paddingBottom: insets.bottom }}
      >
        <WelcomeArtwork />
        <View className="gap-3 px-1 pt-5">
          <View className="gap-1">
            <AppText variant="heading" color="primary">
              Punnet
            </AppText>
            <AppText variant={windowWidth < DISPLAY_HEADLINE_MIN_WIDTH ? 'title' : 'display'} role="heading">
              {'Say what’s for dinner.\nWe’ll price the shop.'}
            </AppText>
          </View>
          <AppText color="textSecondary">One list for the whole household, priced at three supermarkets.</AppText>
          {pendingLink?.type === 'invite' && (
            <Banner tone="primary" icon={Users} message="You’ve been invited to a household. Sign in to join it." />
          )}
          {hasExpired && (
            <Banner icon={Clock} message="You were signed out. Sign in again to pick up where you left off." />
          )}
          <TextField
            label="Email"
            icon={Mail}
            placeholder="you@example.com"
            value={emailText}
            onChangeText={text => {
              setEmailText(text);
              codeRequest.reset();
            }}
            onSubmitEditing={submitEmail}
            error={codeRequest.error && getErrorMessage(codeRequest.error)}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            className="mt-2"
          />
          <Button label="Email me a code" onPress={submitEmail} isLoading={codeRequest.isPending} />
          <LegalLinks />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
