import { ApiProperty } from '@nestjs/swagger';
import { IsBoolean, IsOptional, IsUUID } from 'class-validator';
import { type Role, ROLES, SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '../../households/household.types';
import { IsDisplayName } from '../../http/display-name.decorator';

export class AccountDto {
  id!: string;
  email!: string;
  displayName!: string | null;
  householdId!: string;

  @ApiProperty({ enum: ROLES, enumName: 'Role' })
  role!: Role;

  hasAiConsent!: boolean;

  @ApiProperty({ enum: SUBSCRIPTION_STATUSES, enumName: 'SubscriptionStatus' })
  subscriptionStatus!: SubscriptionStatus;

  trialEndsAt!: string | null;

  /** False when members can only read the household's lists and recipes. */
  isSharingActive!: boolean;

  /** The household's usual number of servings. */
  defaultServings!: number;
}

export class UpdateAccountDto {
  @IsDisplayName()
  displayName!: string;
}

export class AiConsentDto {
  @IsBoolean()
  granted!: boolean;
}

export class DeleteAccountQueryDto {
  /** The member who becomes the owner. Required of an owner who has members. */
  @IsOptional()
  @IsUUID()
  successorId?: string;
}
