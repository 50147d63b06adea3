import { ApiProperty } from '@nestjs/swagger';
import { IsIn, Length } from 'class-validator';
import { type Plan, PLANS, SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '../../households/household.types';
import { STORE_NAMES, type StoreName } from '../billing-store';

export class SubscriptionDto {
  @ApiProperty({ enum: SUBSCRIPTION_STATUSES, enumName: 'SubscriptionStatus' })
  status!: SubscriptionStatus;

  @ApiProperty({ enum: PLANS, enumName: 'Plan', nullable: true })
  plan!: Plan | null;

  /** The end of the trial or of the paid period. */
  expiresAt!: string | null;

  willRenew!: boolean;

  /** The stores whose receipts this server can verify. */
  @ApiProperty({ enum: STORE_NAMES, enumName: 'StoreName', isArray: true })
  availableStores!: StoreName[];
}

export class ReceiptDto {
  @ApiProperty({ enum: STORE_NAMES, enumName: 'StoreName' })
  @IsIn(STORE_NAMES)
  store!: StoreName;

  /** Apple's signed transaction or Google's purchase token. */
  @Length(1, 20_000)
  token!: string;
}
