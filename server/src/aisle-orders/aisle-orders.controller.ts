import { Body, Controller, Delete, Get, Param, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { AisleOrdersService } from './aisle-orders.service';
import { AisleOrderDto, AisleOrdersDto, AisleSequenceDto } from './dto/aisle-order.dto';

@Controller('aisle-orders')
export class AisleOrdersController {
  constructor(private readonly aisleOrdersService: AisleOrdersService) {}

  @Get()
  getAisleOrders(@CurrentUser() user: AuthenticatedUser): Promise<AisleOrdersDto> {
    return this.aisleOrdersService.getOrders(user.householdId);
  }

  /** Arranges the branch's aisles by hand. */
  @Put(':branchId')
  saveAisleOrder(
    @CurrentUser() user: AuthenticatedUser,
    @Param('branchId') branchId: string,
    @Body() { aisles }: AisleSequenceDto,
  ): Promise<AisleOrderDto> {
    return this.aisleOrdersService.saveOrder(user.householdId, branchId, aisles);
  }

  /** Learns from a finished shop. `aisles` holds the aisle of each row, in the order in which they were checked. */
  @Post(':branchId/shops')
  learnAisleOrder(
    @CurrentUser() user: AuthenticatedUser,
    @Param('branchId') branchId: string,
    @Body() { aisles }: AisleSequenceDto,
  ): Promise<AisleOrderDto> {
    return this.aisleOrdersService.learnOrder(user.householdId, branchId, aisles);
  }

  /** Returns the branch to the default order, which shops then change again. */
  @Delete(':branchId')
  resetAisleOrder(@CurrentUser() user: AuthenticatedUser, @Param('branchId') branchId: string): Promise<AisleOrderDto> {
    return this.aisleOrdersService.resetOrder(user.householdId, branchId);
  }
}
