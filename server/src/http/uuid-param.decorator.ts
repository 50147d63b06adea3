import { Param, ParseUUIDPipe } from '@nestjs/common';
import { createNotFoundException } from '../errors/api.exception';

/** Reads a UUID path parameter. A malformed id gives the same 404 as an unknown one. */
export const UuidParam = (name: string) =>
  Param(name, new ParseUUIDPipe({ exceptionFactory: () => createNotFoundException() }));
