import { randomInt, randomUUID } from 'node:crypto';
import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { hours, minutes } from '@nestjs/throttler';
import { DataSource, type EntityManager, LessThan, MoreThan } from 'typeorm';
import { ApiException } from '../errors/api.exception';
import { getErrorCode } from '../errors/error-response';
import { Mailer, type MailMessage } from '../mail/mailer';
import { SignInCode } from './entities/sign-in-code.entity';
import { hashSecret } from './secrets';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;

const REJECTION_MESSAGES = {
  codeIncorrect: "That code isn't right. Check the latest email and try again.",
  codeExpired: 'That code has expired. Ask for a new one.',
  tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
};

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Punnet code`,
    text:
      `Your Punnet sign-in code is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
      "If you didn't ask for it, you can ignore this email.",
  };
}

function getRateWindowStart(): Date {
  return new Date(Date.now() - hours(1));
}

@Injectable()
export class SignInCodesService {
  private readonly logger = new Logger(SignInCodesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly mailer: Mailer,
  ) {}

  async sendCode(email: string): Promise<void> {
    const code = randomInt(1_000_000).toString().padStart(6, '0');
    const codeId = await this.dataSource.transaction(manager => this.storeCode(manager, hashSecret(email), code));
    try {
      await this.mailer.sendMail(buildCodeMessage(email, code));
    } catch (error) {
      // An SMTP error's message can quote the address, so only its code is logged.
      this.logger.error({ code: getErrorCode(error) }, 'Sending a sign-in code failed');
      await this.dataSource.manager.delete(SignInCode, codeId);
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'mailUnavailable',
        "We couldn't send the email. Check the address, or try again in a few minutes.",
      );
    }
  }

  /** Throws unless `code` is the latest code of `email` and is still valid. */
  async consumeCode(email: string, code: string): Promise<void> {
    // The rejection is thrown outside the transaction so that a failed attempt is committed.
    const rejection = await this.dataSource.transaction(manager => this.attemptCode(manager, hashSecret(email), code));
    if (rejection) {
      throw new ApiException(HttpStatus.BAD_REQUEST, rejection, REJECTION_MESSAGES[rejection]);
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteOutdatedCodes(): Promise<void> {
    await this.dataSource.manager.delete(SignInCode, { createdAt: LessThan(getRateWindowStart()) });
  }

  private async storeCode(manager: EntityManager, emailHash: string, code: string): Promise<string> {
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [emailHash]);
    const recentCodeCount = await manager.countBy(SignInCode, { emailHash, createdAt: MoreThan(getRateWindowStart()) });
    if (recentCodeCount >= MAX_CODES_PER_HOUR) {
      throw new ApiException(
        HttpStatus.TOO_MANY_REQUESTS,
        'tooManyCodes',
        "We've sent several codes already. Use the latest one, or try again in an hour.",
      );
    }
    const id = randomUUID();
    await manager.insert(SignInCode, { id, emailHash, codeHash: hashSecret(id + code), createdAt: new Date() });
    return id;
  }

  private async attemptCode(
    manager: EntityManager,
    emailHash: string,
    code: string,
  ): Promise<keyof typeof REJECTION_MESSAGES | null> {
    const latestCode = await manager.findOne(SignInCode, {
      where: { emailHash },
      order: { createdAt: 'DESC' },
      lock: { mode: 'pessimistic_write' },
    });
    if (
      !latestCode ||
      latestCode.isUsed ||
      Date.now() - latestCode.createdAt.getTime() > minutes(CODE_LIFETIME_MINUTES)
    ) {
      return 'codeExpired';
    }
    if (latestCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      return 'tooManyAttempts';
    }
    const isMatch = latestCode.codeHash === hashSecret(latestCode.id + code);
    await manager.update(SignInCode, latestCode.id, { attemptCount: latestCode.attemptCount + 1, isUsed: isMatch });
    return isMatch ? null : 'codeIncorrect';
  }
}
