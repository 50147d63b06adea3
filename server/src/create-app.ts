import compress from '@fastify/compress';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import type { ExternalServices } from './config/external-services';
import type { ServerConfig } from './config/server-config';
import { applyRouteBodyLimit, DEFAULT_BODY_LIMIT_BYTES } from './http/body-limit';
import { COMPRESSION_OPTIONS } from './http/compression-options';
import { logResponse } from './logging/log-response';

/** Builds the server without listening. `extraModules` lets an entry point add routes of its own. */
export async function createApp(
  config: ServerConfig,
  services: ExternalServices,
  extraModules: DynamicModule[] = [],
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
    skipMiddie: true,
  });
  adapter.getInstance().addHook('onRoute', applyRouteBodyLimit).addHook('onResponse', logResponse);

  const rootModule = AppModule.forRoot(config, services, extraModules);
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, adapter, {
    logger: false,
    abortOnError: false,
  });
  await app.register(compress, COMPRESSION_OPTIONS);
  app.useLogger(app.get(Logger));
  app.useWebSocketAdapter(new WsAdapter(app));
  return app;
}
