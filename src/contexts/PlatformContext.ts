import type { AppConfig, PlatformServices } from '../platform/types';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<PlatformServices>('PlatformContext');
export const [AppConfigContext, useAppConfig] = createRequiredContext<AppConfig>('AppConfigContext');
