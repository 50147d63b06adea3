import { Body, Controller, Get, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { SaveStoreSetDto, StoreSetDto } from './dto/store-set.dto';
import { StoreSetsService } from './store-sets.service';

@Controller('store-set')
export class StoreSetsController {
  constructor(private readonly storeSetsService: StoreSetsService) {}

  /** Returns the branches at which the account's lists are priced, unless they have their own. */
  @Get()
  getStoreSet(@CurrentUser() user: AuthenticatedUser): Promise<StoreSetDto> {
    return this.storeSetsService.getStoreSet(user);
  }

  @Put()
  saveStoreSet(@CurrentUser() user: AuthenticatedUser, @Body() { branchIds }: SaveStoreSetDto): Promise<StoreSetDto> {
    return this.storeSetsService.saveStoreSet(user, branchIds);
  }
}
