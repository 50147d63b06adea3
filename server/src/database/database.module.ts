import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { createDataSourceOptions } from './data-source-options';

@Module({})
export class DatabaseModule {
  static forRoot(databaseUrl: string): DynamicModule {
    // The process exits when the first connection fails; restarting it is the supervisor's job.
    const options = { ...createDataSourceOptions(databaseUrl), toRetry: () => false };
    return { module: DatabaseModule, imports: [TypeOrmModule.forRoot(options)] };
  }
}
