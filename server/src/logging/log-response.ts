import { Logger } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

const logger = new Logger('Http');

/** Logs the route pattern instead of the URL, which can hold an invite token or search text. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  logger.log({
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
  done();
}
