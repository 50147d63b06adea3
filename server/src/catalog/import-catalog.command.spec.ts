import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CommandFactory } from 'nest-commander';
import { createTestDatabase } from '../../test/test-database';
import { CliModule } from '../cli.module';

describe('import-catalog', () => {
  let directory;
  let databaseUrl;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'punnet-test-'));
    databaseUrl = await createTestDatabase();
  });
  afterAll(() => rm(directory, { recursive: true }));
  afterEach(() => jest.restoreAllMocks());

  /** Returns the lines that the command prints, with the message of its error last. */
  async function runImport(chain, content) {
    const filePath = path.join(directory, 'catalog.csv');
    const lines = [];
    await writeFile(filePath, content);
    jest.spyOn(console, 'log').mockImplementation(line => lines.push(line));
    const flags = ['--chain', chain, '--branch-id', 'north', '--branch-name', 'Mill Road', '--region', 'North'];
    jest.replaceProperty(process, 'argv', ['node', 'cli.js', 'import-catalog', ...flags, filePath]);
    await CommandFactory.run(CliModule.forRoot(databaseUrl), {
      serviceErrorHandler: error => lines.push(error.message),
    });
    return lines;
  }

  it('prints progress and a summary', async () => {
    const lines = await runImport('A', 'product_id,name,price\n1,Milk,2');

    expect(lines.slice(1)).toEqual([
      'Saving products: 1 of 1',
      'Saving prices: 1 of 1',
      'Imported 1 products into north (previously 0): 0 on promotion, 0 unavailable.',
    ]);
  });

  it('rejects an unknown chain', async () => {
    expect(await runImport('D', 'product_id,name,price\n1,Milk,2')).toEqual(['--chain must be one of A, B, C.']);
  });
});
