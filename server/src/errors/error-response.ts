import { HttpException, HttpStatus } from '@nestjs/common';
import { EntityNotFoundError, QueryFailedError } from 'typeorm';
import { ApiException, createNotFoundException, createRequestTooLargeException } from './api.exception';

export interface ErrorResponse {
  statusCode: number;
  code?: string;
  message: string;
}

// SQLSTATE classes: 08 connection, 53 resources, 57 shutdown, 40 deadlock or serialization failure.
const TRANSIENT_ERROR_CODE = /^(08...|53...|57...|40...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres and TypeORM give these errors no code.
const LOST_CONNECTION_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query runner already released/;
const DATA_EXCEPTION_CLASS = '22';

export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODE.test(getErrorCode(error)) || LOST_CONNECTION_MESSAGE.test(String(error));
}

export function toErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof ApiException) {
    return { statusCode: error.getStatus(), code: error.code, message: error.message };
  }
  if (error instanceof HttpException && error.getStatus() === HttpStatus.PAYLOAD_TOO_LARGE) {
    return toErrorResponse(createRequestTooLargeException());
  }
  if (error instanceof HttpException) {
    return { statusCode: error.getStatus(), message: error.message };
  }
  if (error instanceof EntityNotFoundError) {
    return toErrorResponse(createNotFoundException());
  }
  if (error instanceof QueryFailedError && getErrorCode(error).startsWith(DATA_EXCEPTION_CLASS)) {
    return {
      statusCode: HttpStatus.BAD_REQUEST,
      code: 'invalidRequest',
      message: "That contains a character or a number that can't be saved.",
    };
  }
  if (isTransientError(error)) {
    return {
      statusCode: HttpStatus.SERVICE_UNAVAILABLE,
      code: 'databaseUnavailable',
      message: 'Punnet is unavailable for a moment. Try again shortly.',
    };
  }
  return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Something went wrong on our side. Try again.' };
}
