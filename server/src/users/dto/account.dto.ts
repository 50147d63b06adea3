import { ApiProperty } from '@nestjs/swagger';
import { IsBoolean, Length } from 'class-validator';
import { type Role, ROLES, SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '../../households/household.types';
import { NormalizeText } from '../../http/normalize-text.decorator';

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
  @NormalizeText()
  @Length(1, 40, { message: 'Enter a name of up to 40 characters.' })
  displayName!: string;
}

export class AiConsentDto {
  @IsBoolean()
  granted!: boolean;
}
