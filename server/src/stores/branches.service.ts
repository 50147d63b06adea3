import { Injectable } from '@nestjs/common';
import { DataSource, In, type EntityManager } from 'typeorm';
import { splitWords } from '../foods/text';
import type { BranchDto } from './dto/branch.dto';
import { Branch } from './entities/branch.entity';
import { StoreConfigService } from './store-config.service';

function containsWords({ chainName, name, region }: BranchDto, queryWords: readonly string[]): boolean {
  const text = splitWords(`${chainName} ${name} ${region}`).join('');
  return queryWords.every(word => text.includes(word));
}

@Injectable()
export class BranchesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly storeConfigService: StoreConfigService,
  ) {}

  /** Returns the branches in the order of `branchIds`, without unknown ones. */
  async getBranches(
    branchIds: readonly string[],
    manager: EntityManager = this.dataSource.manager,
  ): Promise<BranchDto[]> {
    const branches = await manager.findBy(Branch, { id: In(branchIds) });
    return branchIds
      .flatMap(branchId => branches.filter(({ id }) => id === branchId))
      .map(branch => this.toBranchDto(branch));
  }

  /** Filters in memory, because chain names are configuration and a country has a few thousand branches at most. */
  async searchBranches(query = ''): Promise<BranchDto[]> {
    const branches = await this.dataSource.manager.find(Branch, {
      order: { region: 'ASC', chain: 'ASC', name: 'ASC' },
    });
    const queryWords = splitWords(query);
    return branches.map(branch => this.toBranchDto(branch)).filter(branch => containsWords(branch, queryWords));
  }

  toBranchDto({ id, chain, name, region, pricesUpdatedAt }: Branch): BranchDto {
    const chainName = this.storeConfigService.getChain(chain).name;
    return { id, chain, chainName, name, region, pricesUpdatedAt: pricesUpdatedAt.toISOString() };
  }
}
