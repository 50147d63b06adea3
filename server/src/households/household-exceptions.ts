import { HttpStatus } from '@nestjs/common';
import { ApiException } from '../errors/api.exception';

export function createOwnerOnlyException(): ApiException {
  return new ApiException(HttpStatus.FORBIDDEN, 'ownerOnly', 'Only the household owner can do that.');
}

export function createInvalidInviteException(): ApiException {
  return new ApiException(HttpStatus.GONE, 'inviteInvalid', 'Invite no longer valid');
}

export function createHouseholdFullException(): ApiException {
  return new ApiException(HttpStatus.CONFLICT, 'householdFull', 'Household is full');
}

export function createOwnerHasMembersException(): ApiException {
  const message = 'You own a household with other members. Remove them before you join another.';
  return new ApiException(HttpStatus.CONFLICT, 'ownerHasMembers', message);
}

export function createOwnerCannotLeaveException(): ApiException {
  return new ApiException(HttpStatus.CONFLICT, 'ownerCannotLeave', "The owner can't leave their own household.");
}

export function createSubscriptionRequiredException(): ApiException {
  return new ApiException(HttpStatus.FORBIDDEN, 'subscriptionRequired', 'Sharing needs a subscription.');
}
