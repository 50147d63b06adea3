import { type DynamicModule, Module } from '@nestjs/common';
import { DatabaseModule } from './database/database.module';
import { MigrateCommand } from './database/migrate.command';

@Module({ providers: [MigrateCommand] })
export class CliModule {
  static forRoot(databaseUrl: string): DynamicModule {
    return { module: CliModule, imports: [DatabaseModule.forRoot(databaseUrl)] };
  }
}
