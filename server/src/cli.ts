import { CommandFactory } from 'nest-commander';
import { CliModule } from './cli.module';
import { databaseEnvironmentSchema, parseEnvironment } from './config/server-config';
import { exitWithError } from './errors/exit-with-error';

async function runCli(): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  await CommandFactory.run(CliModule.forRoot(DATABASE_URL), {
    cliName: 'node dist/cli.js',
    abortOnError: false,
    serviceErrorHandler: exitWithError,
  });
}

runCli().catch(exitWithError);
