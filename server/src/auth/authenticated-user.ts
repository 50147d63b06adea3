import type { FastifyRequest } from 'fastify';
import type { Role } from '../households/household.types';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  householdId: string;
  householdOwnerId: string;
  role: Role;
  hasAiConsent: boolean;
  /** The household's usual number of servings. */
  defaultServings: number;
  /** True during a trial or a paid period. Otherwise members can only read the household's records. */
  isSharingActive: boolean;
  /** When the household's subscription lapsed; null unless its status is `lapsed`. */
  lapsedAt: Date | null;
}

export type AuthenticatedRequest = FastifyRequest & { user?: AuthenticatedUser };

export function canEditSharedRecords(user: AuthenticatedUser): boolean {
  return user.role === 'owner' || user.isSharingActive;
}
