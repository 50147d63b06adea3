import { HttpStatus } from '@nestjs/common';
import { type AuthenticatedUser, canEditSharedRecords } from '../auth/authenticated-user';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import type { List } from './entities/list.entity';

export const READ_ONLY_MESSAGE = "Shared lists are read-only until the household's subscription is renewed.";

export function canReadList(user: Pick<AuthenticatedUser, 'id' | 'householdId'>, list: List): boolean {
  return !list.isDeleted && list.householdId === user.householdId && (!list.isPrivate || list.ownerId === user.id);
}

export function isListReadOnly(user: AuthenticatedUser, list: List): boolean {
  return !list.isPrivate && !canEditSharedRecords(user);
}

/** Returns the time, in milliseconds since the epoch, from which edits by `user` to `list` are refused. */
export function getEditDeadline(user: AuthenticatedUser, list: List): number {
  return isListReadOnly(user, list) ? (user.lapsedAt?.getTime() ?? 0) : Infinity;
}

export function createListNotFoundException(): ApiException {
  return createNotFoundException('This list is no longer available.');
}

export function requireReadableList(user: AuthenticatedUser, list: List | undefined): List {
  if (!list || !canReadList(user, list)) throw createListNotFoundException();
  return list;
}

export function assertEditableList(user: AuthenticatedUser, list: List): void {
  if (isListReadOnly(user, list)) throw new ApiException(HttpStatus.FORBIDDEN, 'listReadOnly', READ_ONLY_MESSAGE);
}
