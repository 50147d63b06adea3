import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { SiteConnection } from '../../cart/SiteConnection';
import type { FillStep } from '../../cart/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import type { CartProfileDto } from '../../services/generated';
import { SiteWindow } from './SiteWindow';

interface FillBrowserProps {
  connection: SiteConnection;
  profile: CartProfileDto;
  chainName: string;
  step: FillStep;
}

/** Visible while the person signs in. Otherwise it is transparent: `display: none` would unmount the native view. */
export function FillBrowser({ connection, profile, chainName, step }: FillBrowserProps) {
  const page = useStore(connection.store, state => state.requestedPage);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isVisible = step.name === 'signingIn';

  useEffect(() => {
    if (!isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!page) return null;
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && { opacity: 0, pointerEvents: 'none' }]}
    >
      <FontScaleLimit>
        {isVisible && !isKeyboardVisible && (
          <Banner
            tone={step.hasExpired ? 'warning' : 'primary'}
            icon={step.hasExpired ? Clock : ShieldCheck}
            message={
              step.hasExpired
                ? `${chainName} signed you out. Sign in again and we’ll pick up where we left off.`
                : `Sign in on the ${chainName} site. Punnet never sees your password.`
            }
            className="mx-4 mb-3"
          />
        )}
        <SiteWindow
          key={page.index}
          ref={connection.browserRef}
          initialUrl={page.url}
          onLoadStart={() => connection.handleLoadStart()}
          onLoadEnd={url => connection.handleLoadEnd(url)}
          onLoadError={() => connection.handleLoadError()}
          onMessage={message => connection.handleMessage(message)}
          action={
            isVisible && (
              <Button
                label="I’m signed in"
                variant="link"
                isCompact
                onPress={() => connection.openPage(profile.cartUrl)}
              />
            )
          }
        />
      </FontScaleLimit>
    </View>
  );
}
