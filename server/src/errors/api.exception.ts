import { HttpException, HttpStatus } from '@nestjs/common';

/** An error response. The app branches on `code` and may show `message` to the user. */
export class ApiException extends HttpException {
  constructor(
    statusCode: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, statusCode);
  }
}

/** The response for a record that is missing or that the user may not read. */
export function createNotFoundException(message = "We couldn't find that."): ApiException {
  return new ApiException(HttpStatus.NOT_FOUND, 'notFound', message);
}

export function createRequestTooLargeException(): ApiException {
  const message = "That's too much to send at once. Try a smaller part.";
  return new ApiException(HttpStatus.PAYLOAD_TOO_LARGE, 'requestTooLarge', message);
}
