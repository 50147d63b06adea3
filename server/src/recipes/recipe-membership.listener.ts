import { Injectable } from '@nestjs/common';
import { ChangePublisher } from '../events/change-publisher';
import {
  OnDomainEvent,
  type AccountDeletingEvent,
  type HouseholdEvent,
  type MemberJoinedEvent,
  type MemberLeftEvent,
} from '../events/domain-events';
import { Recipe } from './entities/recipe.entity';

/** Moves recipes when a household's members change. */
@Injectable()
export class RecipeMembershipListener {
  constructor(private readonly changePublisher: ChangePublisher) {}

  @OnDomainEvent('memberJoined')
  async bringRecipesAsPrivate({ manager, householdId, previousHouseholdId }: MemberJoinedEvent): Promise<void> {
    await manager.update(Recipe, { householdId: previousHouseholdId }, { householdId, isPrivate: true });
  }

  @OnDomainEvent('memberLeft')
  async divideRecipes({ manager, userId, ownerId, newHouseholdId }: MemberLeftEvent): Promise<void> {
    await manager.update(Recipe, { ownerId: userId, isPrivate: false }, { ownerId });
    await manager.update(Recipe, { ownerId: userId }, { householdId: newHouseholdId });
  }

  /** The recipes that stay with the user are deleted by the foreign key. */
  @OnDomainEvent('accountDeleting')
  async transferSharedRecipes({ manager, userId, successorId }: AccountDeletingEvent): Promise<void> {
    if (successorId) await manager.update(Recipe, { ownerId: userId, isPrivate: false }, { ownerId: successorId });
  }

  /** Avoidance marks follow the household's people, and `isReadOnly` follows its subscription. */
  @OnDomainEvent('peopleChanged')
  @OnDomainEvent('subscriptionChanged')
  async publishRecipeChange({ manager, householdId }: HouseholdEvent): Promise<void> {
    await this.changePublisher.publish(manager, { householdId }, 'recipes');
  }
}
