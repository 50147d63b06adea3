import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { fastify, type FastifyInstance } from 'fastify';
import { ProductCatalog } from '../../src/catalog/product-catalog';
import { InjectConfig } from '../../src/config/inject-config.decorator';
import type { ServerConfig } from '../../src/config/server-config';
import { PREVIEW_URL, SITES } from '../dev-settings';
import { registerBearerGraphqlApi } from './bearer-graphql-api';
import { registerBearerRestApi } from './bearer-rest-api';
import { registerCookieRestApi } from './cookie-rest-api';
import { FakeSupermarket } from './fake-supermarket';
import { Shoppers } from './shoppers';
import { registerSitePages } from './site-pages';
import { SITE_HOST } from './sites';

const PREVIEW_ORIGINS = [PREVIEW_URL, `http://localhost:${new URL(PREVIEW_URL).port}`];

const API_REGISTRARS = {
  cookieRest: registerCookieRestApi,
  bearerRest: registerBearerRestApi,
  bearerGraphql: registerBearerGraphqlApi,
};

/** Runs the stand-in supermarkets, one HTTP server per origin. */
@Injectable()
export class SiteServers implements OnModuleInit, OnApplicationShutdown {
  private readonly serversByOrigin = new Map<string, FastifyInstance>();

  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly shoppers: Shoppers,
    private readonly catalog: ProductCatalog,
  ) {}

  async onModuleInit(): Promise<void> {
    for (const site of SITES) {
      const supermarket = new FakeSupermarket(site, this.shoppers, this.catalog);
      registerSitePages(this.getServer(site.pageOrigin), supermarket, PREVIEW_ORIGINS);
      API_REGISTRARS[site.adapter](this.getServer(site.apiOrigin), supermarket, this.config.CURRENCY);
    }
    for (const [origin, server] of this.serversByOrigin) {
      await server.listen({ host: SITE_HOST, port: Number(new URL(origin).port) });
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([...this.serversByOrigin.values()].map(server => server.close()));
  }

  private getServer(origin: string): FastifyInstance {
    const server = this.serversByOrigin.get(origin) ?? fastify({ forceCloseConnections: true });
    this.serversByOrigin.set(origin, server);
    return server;
  }
}
