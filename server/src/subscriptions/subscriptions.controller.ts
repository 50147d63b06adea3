import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { OwnerOnly } from '../households/owner.guard';
import { ReceiptDto, SubscriptionDto } from './dto/subscription.dto';
import { SubscriptionsService } from './subscriptions.service';

@Controller('subscription')
export class SubscriptionsController {
  constructor(private readonly subscriptionsService: SubscriptionsService) {}

  @Get()
  getSubscription(@CurrentUser() user: AuthenticatedUser): Promise<SubscriptionDto> {
    return this.subscriptionsService.getSubscription(user.householdId);
  }

  @Post('receipts')
  @OwnerOnly()
  @HttpCode(HttpStatus.OK)
  submitReceipt(@CurrentUser() user: AuthenticatedUser, @Body() body: ReceiptDto): Promise<SubscriptionDto> {
    return this.subscriptionsService.submitReceipt(user, body);
  }
}
