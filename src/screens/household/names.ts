import type { MemberDto } from '../../services/generated';

export const MAX_NAME_LENGTH = 40;

export function getMemberName({ displayName, role }: MemberDto): string {
  return displayName ?? (role === 'owner' ? 'Household owner' : 'Member');
}
