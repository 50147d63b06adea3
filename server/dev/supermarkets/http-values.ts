import type { FastifyRequest } from 'fastify';
import type { Site } from './sites';

const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatDollars(cents: number): string {
  return DOLLAR_FORMAT.format(cents / 100);
}

export function getSessionCookieName(site: Site): string {
  return `${site.chain.slug}_session`;
}

export function getCookie(request: FastifyRequest, name: string): string | null {
  return new URLSearchParams(request.headers.cookie?.replaceAll('; ', '&')).get(name);
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
}
