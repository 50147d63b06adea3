import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { describeError } from '../errors/exit-with-error';
import { createDataSourceOptions } from './data-source-options';

async function connectToDatabase(databaseUrl: string): Promise<DataSource> {
  try {
    return await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  } catch (error) {
    throw new Error(`Cannot open the database at DATABASE_URL: ${describeError(error)}`, { cause: error });
  }
}

@Module({})
export class DatabaseModule {
  static forRoot(databaseUrl: string): DynamicModule {
    const typeOrmModule = TypeOrmModule.forRootAsync({
      // The process exits when the first connection fails; restarting it is the supervisor's job.
      useFactory: () => ({ toRetry: () => false }),
      dataSourceFactory: () => connectToDatabase(databaseUrl),
    });
    return { module: DatabaseModule, imports: [typeOrmModule] };
  }
}
