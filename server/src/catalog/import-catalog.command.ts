import { readFile } from 'node:fs/promises';
import { Command, CommandRunner, Option } from 'nest-commander';
import { z } from 'zod';
import { CHAINS } from '../stores/chains';
import { BRANCH_ID_PATTERN } from '../stores/dto/branch-id.decorator';
import { CatalogImportService, type ImportSummary } from './catalog-import.service';

const optionsSchema = z.object({
  chain: z.enum(CHAINS, `--chain must be one of ${CHAINS.join(', ')}.`),
  branchId: z.string().regex(BRANCH_ID_PATTERN, '--branch-id must be 1 to 100 letters, digits, "_", "." or "-".'),
  branchName: z
    .string()
    .trim()
    .regex(/^.{1,100}$/, '--branch-name must have 1 to 100 characters.'),
  region: z
    .string()
    .trim()
    .regex(/^.{1,100}$/, '--region must have 1 to 100 characters.'),
});

function formatSummary(branchId: string, summary: ImportSummary): string {
  const { productCount, previousProductCount, promotionCount, unavailableCount, warnings } = summary;
  return [
    ...warnings.map(warning => `Warning: ${warning}`),
    `Imported ${productCount} products into ${branchId} (previously ${previousProductCount}): ` +
      `${promotionCount} on promotion, ${unavailableCount} unavailable.`,
  ].join('\n');
}

function logProgress(stage: string, doneCount: number, totalCount: number): void {
  console.log(`${stage}: ${doneCount} of ${totalCount}`);
}

@Command({
  name: 'import-catalog',
  arguments: '<file>',
  description: 'Create or update a branch and replace its products with those of a CSV file',
})
export class ImportCatalogCommand extends CommandRunner {
  constructor(private readonly catalogImportService: CatalogImportService) {
    super();
  }

  async run([filePath = '']: string[], options: unknown): Promise<void> {
    const { data, error } = optionsSchema.safeParse(options);
    if (error) throw new Error(error.issues.map(({ message }) => message).join('\n'));
    const branch = { id: data.branchId, chain: data.chain, name: data.branchName, region: data.region };
    console.log(`Reading ${filePath}`);
    const summary = await this.catalogImportService.importCatalog(branch, await readFile(filePath), logProgress);
    console.log(formatSummary(branch.id, summary));
  }

  @Option({ flags: '--chain <chain>', description: CHAINS.join(', '), required: true })
  parseChain(value: string): string {
    return value;
  }

  @Option({ flags: '--branch-id <id>', description: 'The stable id of the branch', required: true })
  parseBranchId(value: string): string {
    return value;
  }

  @Option({
    flags: '--branch-name <name>',
    description: 'The name that shoppers see, without the chain',
    required: true,
  })
  parseBranchName(value: string): string {
    return value;
  }

  @Option({ flags: '--region <region>', description: 'The town or area that groups branches', required: true })
  parseRegion(value: string): string {
    return value;
  }
}
