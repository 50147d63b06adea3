import { constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';

/** Compresses only responses that need several round trips, such as a whole list, and at the cheapest level. */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 32 * 1024,
  // Up to this size, compressing takes less time than handing the work to the thread pool.
  syncThreshold: 1024 * 1024,
  zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 },
  globalDecompression: false,
};
