import { Controller, Get, Query } from '@nestjs/common';
import { BranchesService } from './branches.service';
import { BranchDto } from './dto/branch.dto';
import { SearchBranchesDto } from './dto/search-branches.dto';
import { StoreConfigDto } from './dto/store-config.dto';
import { StoreConfigService } from './store-config.service';

@Controller()
export class StoresController {
  constructor(
    private readonly branchesService: BranchesService,
    private readonly storeConfigService: StoreConfigService,
  ) {}

  /** Returns branches ordered by region, chain and name. */
  @Get('branches')
  searchBranches(@Query() { query }: SearchBranchesDto): Promise<BranchDto[]> {
    return this.branchesService.searchBranches(query);
  }

  @Get('config')
  getConfig(): StoreConfigDto {
    return this.storeConfigService.getStoreConfig();
  }
}
