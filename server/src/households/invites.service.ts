import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import { generateToken } from '../auth/secrets';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { ChangePublisher } from '../events/change-publisher';
import { User } from '../users/entities/user.entity';
import type { InviteDto, InvitePreviewDto } from './dto/invite.dto';
import { Household } from './entities/household.entity';
import { Invite } from './entities/invite.entity';
import {
  createHouseholdFullException,
  createInvalidInviteException,
  createOwnerHasMembersException,
  createSubscriptionRequiredException,
} from './household-exceptions';
import { isSharingActive, MAX_MEMBER_COUNT } from './household.types';
import { lockHousehold } from './lock-household';

const INVITE_LIFETIME_MS = days(7);
const TOKEN_BYTE_COUNT = 18;

type Invitee = Pick<User, 'id' | 'householdId'>;

@Injectable()
export class InvitesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
    @InjectConfig() private readonly config: ServerConfig,
  ) {}

  async findOpenInvite(householdId: string, manager = this.dataSource.manager): Promise<InviteDto | null> {
    const invite = await manager.findOneBy(Invite, { householdId, revoked: false, expiresAt: MoreThan(new Date()) });
    return invite && this.toInviteDto(invite);
  }

  /** Returns the open invite when there is one, so a repeated request does not invalidate a shared link. */
  createInvite(householdId: string): Promise<InviteDto> {
    return this.dataSource.transaction(async manager => {
      const household = await lockHousehold(manager, householdId);
      if (!isSharingActive(household.subscriptionStatus)) {
        throw createSubscriptionRequiredException();
      }
      const openInvite = await this.findOpenInvite(householdId, manager);
      if (openInvite) {
        return openInvite;
      }
      const invite = {
        token: generateToken(TOKEN_BYTE_COUNT),
        householdId,
        createdBy: household.ownerId,
        expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS),
      };
      await manager.insert(Invite, invite);
      await this.changePublisher.publish(manager, { userIds: [household.ownerId] }, 'household');
      return this.toInviteDto(invite);
    });
  }

  async revokeInvites(householdId: string, manager = this.dataSource.manager): Promise<void> {
    await manager.update(Invite, { householdId, revoked: false }, { revoked: true });
    await this.changePublisher.publish(manager, { householdId }, 'household');
  }

  async getInvite(token: string, manager: EntityManager): Promise<Invite> {
    const invite = await manager.findOneBy(Invite, { token });
    if (!invite) {
      throw createInvalidInviteException();
    }
    return invite;
  }

  /** Throws the reason why `invitee` cannot join. A null `invitee` is a visitor who is not signed in. */
  async checkInvite(
    token: string,
    invitee: Invitee | null,
    manager = this.dataSource.manager,
  ): Promise<InvitePreviewDto> {
    const invite = await this.getInvite(token, manager);
    const household = await manager.findOneByOrFail(Household, { id: invite.householdId });
    const members = await manager.findBy(User, { householdId: household.id });
    const preview = {
      householdName: household.name,
      ownerName: members.find(member => member.id === household.ownerId)?.displayName ?? null,
      memberCount: members.length,
      isAlreadyMember: invitee?.householdId === household.id,
    };
    if (preview.isAlreadyMember) {
      return preview;
    }
    if (invite.revoked || invite.expiresAt <= new Date() || !isSharingActive(household.subscriptionStatus)) {
      throw createInvalidInviteException();
    }
    if (members.length >= MAX_MEMBER_COUNT) {
      throw createHouseholdFullException();
    }
    if (invitee && (await this.isOwnerWithMembers(manager, invitee))) {
      throw createOwnerHasMembersException();
    }
    return preview;
  }

  private async isOwnerWithMembers(manager: EntityManager, { id, householdId }: Invitee): Promise<boolean> {
    const isOwner = await manager.existsBy(Household, { id: householdId, ownerId: id });
    return isOwner && (await manager.countBy(User, { householdId })) > 1;
  }

  private toInviteDto({ token, expiresAt }: Pick<Invite, 'token' | 'expiresAt'>): InviteDto {
    return { url: `${this.config.PUBLIC_URL}/invite/${token}`, expiresAt: expiresAt.toISOString() };
  }
}
