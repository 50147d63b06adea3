import { Module } from '@nestjs/common';
import { LoggerModule, type Params } from 'nestjs-pino';
import { SERVER_CONFIG } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { getErrorCode } from '../errors/error-response';

/** Keeps only these properties, because a database error also carries its query's parameters. */
function serializeError(error: Error): object {
  return { type: error.name, code: getErrorCode(error), stack: error.stack };
}

function createLoggerParams(config: ServerConfig): Params {
  return {
    pinoHttp: { level: config.LOG_LEVEL, wrapSerializers: false, serializers: { err: serializeError } },
    // The request middleware would log URLs and headers; `logResponse` logs requests instead.
    forRoutes: [],
  };
}

@Module({ imports: [LoggerModule.forRootAsync({ inject: [SERVER_CONFIG], useFactory: createLoggerParams })] })
export class LoggingModule {}
