import type { ExecutionContext } from '@nestjs/common';
import { minutes, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { AuthenticatedRequest } from '../auth/authenticated-user';
import type { ServerConfig } from '../config/server-config';

function getUserId(context: ExecutionContext): string | undefined {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().user?.id;
}

/** Counts signed-in requests per user and public requests per IP address, across all routes of one process. */
export function createRateLimitOptions(config: ServerConfig): ThrottlerModuleOptions {
  return {
    throttlers: [
      {
        ttl: minutes(1),
        limit: context => (getUserId(context) ? config.RATE_LIMIT_PER_MINUTE : config.PUBLIC_RATE_LIMIT_PER_MINUTE),
      },
    ],
    generateKey: (context, ipAddress) => getUserId(context) ?? ipAddress,
    skipIf: context => context.getType() !== 'http',
    errorMessage: 'Too many requests. Wait a minute, then try again.',
  };
}
