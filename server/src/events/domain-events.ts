import { Injectable } from '@nestjs/common';
import { EventEmitter2, OnEvent } from '@nestjs/event-emitter';
import type { EntityManager } from 'typeorm';

export interface HouseholdEvent {
  /** The transaction that makes the change. A listener's error rolls it back. */
  manager: EntityManager;
  householdId: string;
}

export interface PeopleChangedEvent extends HouseholdEvent {
  /** The allergies, diets and dislikes that a person has now and did not have before. */
  addedRestrictions: string[];
}

/** The user is already in `householdId`. Their one-member `previousHouseholdId` is deleted after the listeners ran. */
export interface MemberJoinedEvent extends HouseholdEvent {
  userId: string;
  previousHouseholdId: string;
}

/** The user has moved from `householdId` to a household of their own. Their shared records pass to `ownerId`. */
export interface MemberLeftEvent extends HouseholdEvent {
  userId: string;
  ownerId: string;
  newHouseholdId: string;
}

/** The user still exists. Their shared records pass to `successorId`, which is null when the household is dissolved. */
export interface AccountDeletingEvent extends HouseholdEvent {
  userId: string;
  successorId: string | null;
}

export interface SessionRevokedEvent {
  manager: EntityManager;
  userId: string;
  sessionId: string;
}

interface DomainEventPayloads {
  memberJoined: MemberJoinedEvent;
  memberLeft: MemberLeftEvent;
  peopleChanged: PeopleChangedEvent;
  subscriptionChanged: HouseholdEvent;
  sessionRevoked: SessionRevokedEvent;
  accountDeleting: AccountDeletingEvent;
}

export const OnDomainEvent = (name: keyof DomainEventPayloads) => OnEvent(name, { suppressErrors: false });

@Injectable()
export class DomainEvents {
  constructor(private readonly emitter: EventEmitter2) {}

  /** Runs the listeners one at a time, because they share the payload's database connection. */
  async emit<Name extends keyof DomainEventPayloads>(name: Name, payload: DomainEventPayloads[Name]): Promise<void> {
    for (const listener of this.emitter.listeners(name)) {
      await listener(payload);
    }
  }
}
