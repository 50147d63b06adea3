import { type CanActivate, type ExecutionContext, HttpStatus, UseGuards } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';

export function createOwnerOnlyException(): ApiException {
  return new ApiException(HttpStatus.FORBIDDEN, 'ownerOnly', 'Only the household owner can do that.');
}

class OwnerGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (context.switchToHttp().getRequest<AuthenticatedRequest>().user?.role !== 'owner') {
      throw createOwnerOnlyException();
    }
    return true;
  }
}

export const OwnerOnly = () => UseGuards(new OwnerGuard());
