import { type ArgumentMetadata, HttpStatus, Injectable, type ValidationError, ValidationPipe } from '@nestjs/common';
import { ApiException } from '../errors/api.exception';

const MAX_NESTING_DEPTH = 20;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return remainingDepth === 0 || Object.values(value).some(child => exceedsDepth(child, remainingDepth - 1));
}

function getFirstMessage([error]: ValidationError[]): string {
  if (!error) {
    return 'The request is not valid.';
  }
  return Object.values(error.constraints ?? {})[0] ?? getFirstMessage(error.children ?? []);
}

function createValidationException(message: string): ApiException {
  return new ApiException(HttpStatus.BAD_REQUEST, 'invalidRequest', message);
}

@Injectable()
export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      whitelist: true,
      transform: true,
      stopAtFirstError: true,
      exceptionFactory: errors => createValidationException(getFirstMessage(errors)),
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'body' && metadata.data === undefined && value !== undefined) {
      // class-validator accepts an array in place of a DTO, and class-transformer recurses without a limit.
      if (typeof value !== 'object' || value === null || Array.isArray(value)) {
        throw createValidationException('The request body must be a JSON object.');
      }
      if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
        throw createValidationException(`The request body is nested deeper than ${MAX_NESTING_DEPTH} levels.`);
      }
    }
    return super.transform(value, metadata);
  }
}
