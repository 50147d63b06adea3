import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/account/useSignIn';
import type { SignedOutScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/apiErrors';
import { CODE_LENGTH, CodeInput } from './CodeInput';

export function SignInCodeScreen({ route }: SignedOutScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  const error = verification.error ?? codeRequest.error;

  function changeCode(nextCode: string) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    codeRequest.reset();
    if (nextCode.length === CODE_LENGTH) verification.mutate({ email, code: nextCode });
  }

  function resendCode() {
    setCode('');
    verification.reset();
    codeRequest.mutate(email, { onSuccess: () => showToast('We’ve sent you a new code.') });
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <View className="gap-3 px-2">
          <AppText variant="display" role="heading">
            Check your email
          </AppText>
          <AppText color="textSecondary" className="mb-3">
            We sent a six-digit code to <AppText variant="bodyStrong">{email}</AppText>. It works for 10 minutes.
          </AppText>
          <CodeInput code={code} onChange={changeCode} hasError={verification.isError} />
          {error && <FieldError message={getErrorMessage(error)} />}
          <Button
            label="Send a new code"
            variant="link"
            isCompact
            onPress={resendCode}
            isLoading={codeRequest.isPending}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Sign in"
          onPress={() => verification.mutate({ email, code })}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
        />
      </ScreenFooter>
    </Screen>
  );
}
