export const MAX_MEMBER_COUNT = 5;

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const SUBSCRIPTION_STATUSES = ['none', 'trial', 'active', 'lapsed'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export function getRole(userId: string, ownerId: string): Role {
  return userId === ownerId ? 'owner' : 'member';
}

export function isSharingActive(status: SubscriptionStatus): boolean {
  return status === 'trial' || status === 'active';
}
