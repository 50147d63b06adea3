import { type ArgumentMetadata, HttpStatus, Injectable, type ValidationError, ValidationPipe } from '@nestjs/common';
import { isObject } from 'class-validator';
import { ApiException, createRequestTooLargeException } from '../errors/api.exception';
import { isTooComplex } from './body-complexity';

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
      // class-validator accepts an array in place of a DTO.
      if (!isObject(value)) throw createValidationException('The request body must be a JSON object.');
      if (isTooComplex(value)) throw createRequestTooLargeException();
    }
    return super.transform(value, metadata);
  }
}
