import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';

@Injectable()
export class AiConsentGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (!context.switchToHttp().getRequest<AuthenticatedRequest>().user?.hasAiConsent) {
      throw new ApiException(HttpStatus.FORBIDDEN, 'aiConsentRequired', 'Turn on AI in Settings to use this.');
    }
    return true;
  }
}
