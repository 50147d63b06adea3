import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';

export const RESOURCE_CHANGE_CHANNEL = 'resource_changes';

export const RESOURCES = ['account', 'household', 'people', 'recipes', 'stores', 'lists'] as const;

export type Resource = (typeof RESOURCES)[number];
export type Audience = { householdId: string } | { userIds: string[] };

/** The JSON payload of a notification on `RESOURCE_CHANGE_CHANNEL`. */
export type ResourceChange = Audience & { resource: Resource };

@Injectable()
export class ChangePublisher {
  /** Tells the audience's connected apps to refetch `resource` once the transaction of `manager` commits. */
  async publish(manager: EntityManager, audience: Audience, resource: Resource): Promise<void> {
    const change: ResourceChange = { ...audience, resource };
    await manager.query('SELECT pg_notify($1, $2)', [RESOURCE_CHANGE_CHANNEL, JSON.stringify(change)]);
  }

  /** For changes of membership or subscription, which affect what the audience may see and edit. */
  async publishAll(manager: EntityManager, audience: Audience): Promise<void> {
    for (const resource of RESOURCES) {
      await this.publish(manager, audience, resource);
    }
  }
}
