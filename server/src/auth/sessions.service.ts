import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { days } from '@nestjs/throttler';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { runPreparedQuery } from '../database/prepared-query';
import { DomainEvents } from '../events/domain-events';
import { getRole, isSharingActive, type SubscriptionStatus } from '../households/household.types';
import type { AuthenticatedUser } from './authenticated-user';
import { Session } from './entities/session.entity';
import { generateToken, hashSecret } from './secrets';

const SESSION_LIFETIME_MS = days(180);
const TOKEN_BYTE_COUNT = 32;

type SessionRow = Omit<AuthenticatedUser, 'role' | 'isSharingActive'> & { subscriptionStatus: SubscriptionStatus };

const LIVE_SESSIONS_QUERY = `
  SELECT users.id, sessions.id AS "sessionId", users.ai_consent_at IS NOT NULL AS "hasAiConsent",
    households.id AS "householdId", households.owner_id AS "householdOwnerId",
    households.default_servings AS "defaultServings", households.subscription_status AS "subscriptionStatus",
    households.lapsed_at AS "lapsedAt"
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  JOIN households ON households.id = users.household_id
  WHERE sessions.expires_at > now()`;

function toAuthenticatedUser({ subscriptionStatus, ...user }: SessionRow): AuthenticatedUser {
  return {
    ...user,
    role: getRole(user.id, user.householdOwnerId),
    isSharingActive: isSharingActive(subscriptionStatus),
  };
}

function getExpiryDate(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly domainEvents: DomainEvents,
  ) {}

  /** Returns the new session's bearer token. */
  async createSession(userId: string, manager: EntityManager = this.dataSource.manager): Promise<string> {
    const token = generateToken(TOKEN_BYTE_COUNT);
    await manager.insert(Session, { userId, tokenHash: hashSecret(token), expiresAt: getExpiryDate() });
    return token;
  }

  /** Returns null for an unknown, revoked or expired `token`. */
  async authenticate(token: string): Promise<AuthenticatedUser | null> {
    const sql = `${LIVE_SESSIONS_QUERY} AND sessions.token_hash = $1`;
    const [row] = await runPreparedQuery<SessionRow[]>(this.dataSource.manager, sql, [hashSecret(token)]);
    return row ? toAuthenticatedUser(row) : null;
  }

  /** Omits revoked and expired sessions. */
  async findUsersBySessionIds(sessionIds: readonly string[]): Promise<AuthenticatedUser[]> {
    const sql = `${LIVE_SESSIONS_QUERY} AND sessions.id = ANY($1)`;
    const rows = await runPreparedQuery<SessionRow[]>(this.dataSource.manager, sql, [sessionIds]);
    return rows.map(toAuthenticatedUser);
  }

  async extendSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.update(Session, sessionId, { expiresAt: getExpiryDate() });
  }

  async revokeSession({ id: userId, sessionId }: AuthenticatedUser): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await manager.delete(Session, sessionId);
      await this.domainEvents.emit('sessionRevoked', { manager, userId, sessionId });
    });
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(Session, { expiresAt: LessThan(new Date()) });
  }
}
