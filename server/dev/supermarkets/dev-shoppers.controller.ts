import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { Public } from '../../src/auth/public.decorator';
import type { Chain } from '../../src/stores/chains';
import { Shoppers, type Shopper, type ShopperBehavior, type ShopperCart } from './shoppers';

/** Controls the stand-in supermarkets for the dev menu and the browser tests. */
@Controller('dev/shoppers/:email')
@Public()
export class DevShoppersController {
  constructor(private readonly shoppers: Shoppers) {}

  @Get()
  getShopper(@Param('email') email: string): Shopper {
    return this.shoppers.getShopper(email);
  }

  @Put('behavior')
  setBehavior(@Param('email') email: string, @Body() behavior: ShopperBehavior): void {
    Object.assign(this.shoppers.getShopper(email), { behavior, writeCount: 0 });
  }

  @Put('carts/:chain')
  setCart(@Param('email') email: string, @Param('chain') chain: Chain, @Body() cart: ShopperCart): void {
    this.shoppers.getShopper(email).carts[chain] = cart;
  }

  /** Signs the shopper out, empties the carts and resets the behaviour. */
  @Delete()
  deleteShopper(@Param('email') email: string): void {
    this.shoppers.deleteShopper(email);
  }
}
