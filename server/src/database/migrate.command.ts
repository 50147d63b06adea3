import { Command, CommandRunner } from 'nest-commander';
import { DataSource } from 'typeorm';

@Command({ name: 'migrate', description: 'Apply pending database migrations' })
export class MigrateCommand extends CommandRunner {
  constructor(private readonly dataSource: DataSource) {
    super();
  }

  async run(): Promise<void> {
    const migrations = await this.dataSource.runMigrations({ transaction: 'all' });
    const lines = migrations.map(migration => `Applied ${migration.name}`);
    console.log(lines.join('\n') || 'No pending migrations');
  }
}
