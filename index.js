// Hermes has no `crypto.getRandomValues`, which uuid needs, so this import comes first.
import 'react-native-get-random-values';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/nativePlatform';
import { registerApp } from './src/platform/native/registerApp';

const platform = createNativePlatform();

registerApp(config => <App platform={platform} config={config} />);
