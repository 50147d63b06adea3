import NetInfo from '@react-native-community/netinfo';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import type { AppConfig } from '../types';

/** The name that MainActivity.kt and SceneDelegate.swift start. */
const MAIN_COMPONENT_NAME = 'Punnet';

/** Registers the root component. The native build passes `serverUrl` as its initial property. */
export function registerApp(renderApp: (config: AppConfig) => ReactNode): void {
  function Root({ serverUrl }: AppConfig) {
    // `configure` drops existing listeners, so it runs before the effects that add them. The default URL is Google's.
    useLayoutEffect(() => {
      NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityTest: async ({ ok }) => ok });
    }, [serverUrl]);
    return renderApp(useMemo(() => ({ serverUrl }), [serverUrl]));
  }
  AppRegistry.registerComponent(MAIN_COMPONENT_NAME, () => Root);
}
