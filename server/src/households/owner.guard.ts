import { type CanActivate, type ExecutionContext, UseGuards } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/authenticated-user';
import { createOwnerOnlyException } from './household-exceptions';

class OwnerGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (context.switchToHttp().getRequest<AuthenticatedRequest>().user?.role !== 'owner') {
      throw createOwnerOnlyException();
    }
    return true;
  }
}

export const OwnerOnly = () => UseGuards(new OwnerGuard());
