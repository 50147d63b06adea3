import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ServerConfig } from '../config/server-config';
import { APP_STORE_API_URLS, AppStore } from './apple/app-store';
import type { BillingStores } from './billing-store';
import { PLAY_API_URL, PlayStore } from './google/play-store';
import { serviceAccountSchema } from './google/service-account';

function parseFile<Result>(variableName: string, path: string, parse: (content: Buffer) => Result): Result {
  try {
    return parse(readFileSync(path));
  } catch (error) {
    throw new Error(`${variableName}: ${path} is unreadable or has the wrong format.`, { cause: error });
  }
}

function createAppStore(config: ServerConfig): AppStore | undefined {
  const { APPLE_ISSUER_ID: issuerId, APPLE_KEY_ID: keyId } = config;
  const { APPLE_PRIVATE_KEY_FILE: keyPath, APPLE_ROOT_CERTIFICATE_FILE: rootPath } = config;
  if (!issuerId && !keyId && !keyPath && !rootPath) {
    return undefined;
  }
  if (!issuerId || !keyId || !keyPath || !rootPath) {
    throw new Error(
      'Set all or none of APPLE_ISSUER_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY_FILE and APPLE_ROOT_CERTIFICATE_FILE.',
    );
  }
  return new AppStore({
    bundleId: config.APPLE_BUNDLE_ID,
    issuerId,
    keyId,
    privateKey: parseFile('APPLE_PRIVATE_KEY_FILE', keyPath, createPrivateKey),
    rootCertificate: parseFile('APPLE_ROOT_CERTIFICATE_FILE', rootPath, content => new X509Certificate(content)),
    apiUrls: APP_STORE_API_URLS,
  });
}

function createPlayStore(config: ServerConfig): PlayStore | undefined {
  if (!config.GOOGLE_SERVICE_ACCOUNT_FILE) {
    return undefined;
  }
  const serviceAccount = parseFile('GOOGLE_SERVICE_ACCOUNT_FILE', config.GOOGLE_SERVICE_ACCOUNT_FILE, content =>
    serviceAccountSchema.parse(JSON.parse(content.toString())),
  );
  return new PlayStore({ packageName: config.ANDROID_PACKAGE_NAME, serviceAccount, apiUrl: PLAY_API_URL });
}

export function createBillingStores(config: ServerConfig): BillingStores {
  return { apple: createAppStore(config), google: createPlayStore(config) };
}
