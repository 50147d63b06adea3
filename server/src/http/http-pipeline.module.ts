import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { AuthGuard } from '../auth/auth.guard';
import { SERVER_CONFIG } from '../config/inject-config.decorator';
import { ApiExceptionFilter } from '../errors/api-exception.filter';
import { createRateLimitOptions } from './rate-limit-options';
import { RequestValidationPipe } from './request-validation.pipe';

/** What every request passes through, in order. */
@Module({
  imports: [ThrottlerModule.forRootAsync({ inject: [SERVER_CONFIG], useFactory: createRateLimitOptions })],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useClass: RequestValidationPipe },
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
  ],
})
export class HttpPipelineModule {}
