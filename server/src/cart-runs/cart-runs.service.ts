import { HttpStatus, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { randomUUID } from 'node:crypto';
import { DataSource, In, LessThan } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import { requireReadableList } from '../lists/list-access';
import { findList } from '../lists/list-queries';
import { ComparisonService } from '../pricing/comparison.service';
import { CartProfilesService } from './cart-profiles.service';
import { ACTIVE_STATES, type ActiveState, type CartRunState, type FailureReason } from './cart-run.types';
import type { CreateCartRunDto, VerifyCartRunDto } from './dto/cart-run-request.dto';
import type { CartRunDto } from './dto/cart-run.dto';
import { CartRun } from './entities/cart-run.entity';
import { planCart, sumLineTotals } from './plan-cart';
import { verifyCart } from './verify-cart';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

/** The states from which each state can be entered. An expired sign-in returns a run to `signingIn`. */
const SOURCE_STATES: Record<CartRunState, readonly CartRunState[]> = {
  signingIn: ['filling', 'verifying'],
  filling: ['signingIn'],
  verifying: ['filling'],
  matched: ['verifying'],
  mismatch: ['verifying'],
  failed: ACTIVE_STATES,
};

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  cancelled: 'The fill was stopped.',
  siteUnreachable: "The supermarket's site could not be reached.",
  siteError: "The supermarket's site gave an unexpected response.",
  storeRefused: "The supermarket's site did not accept the branch.",
};

type RunChanges = Pick<CartRunDto, 'state'> & Partial<CartRunDto>;

function toCartRunDto({ userId: _userId, createdAt: _createdAt, ...fields }: CartRun): CartRunDto {
  return fields;
}

@Injectable()
export class CartRunsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cartProfilesService: CartProfilesService,
    private readonly comparisonService: ComparisonService,
  ) {}

  async createRun(user: AuthenticatedUser, { listId, branchId }: CreateCartRunDto): Promise<CartRunDto> {
    const { totals, rows } = await this.comparisonService.priceList(user, listId);
    const total = totals.find(({ branch }) => branch.id === branchId);
    if (!total) throw createNotFoundException("This store is no longer one of the list's stores.");
    const storeId = this.cartProfilesService.getStoreId(total.branch);
    if (total.failureMessage) {
      throw new ApiException(HttpStatus.SERVICE_UNAVAILABLE, 'pricesUnavailable', total.failureMessage);
    }
    const { lines, omittedRows } = planCart(rows, branchId);
    if (lines.length === 0) {
      throw new ApiException(HttpStatus.CONFLICT, 'nothingToAdd', 'This list has nothing to add at this store.');
    }
    const run: CartRunDto = {
      id: randomUUID(),
      listId,
      branchId,
      storeId,
      state: 'signingIn',
      expectedCents: sumLineTotals(lines),
      cartCents: null,
      lines,
      omittedRows,
      skippedLines: [],
      differences: [],
      errors: [],
    };
    await this.dataSource.manager.insert(CartRun, { ...run, userId: user.id });
    return run;
  }

  async getRun(user: AuthenticatedUser, id: string): Promise<CartRunDto> {
    const { manager } = this.dataSource;
    const run = await manager.findOneBy(CartRun, { id, userId: user.id });
    if (!run) throw createNotFoundException();
    requireReadableList(user, await findList(manager, run.listId));
    return toCartRunDto(run);
  }

  async setState(user: AuthenticatedUser, id: string, state: ActiveState): Promise<CartRunDto> {
    return this.applyTransition(await this.getRun(user, id), { state });
  }

  async failRun(user: AuthenticatedUser, id: string, reason: FailureReason): Promise<CartRunDto> {
    return this.applyTransition(await this.getRun(user, id), { state: 'failed', errors: [FAILURE_MESSAGES[reason]] });
  }

  async verifyRun(user: AuthenticatedUser, id: string, report: VerifyCartRunDto): Promise<CartRunDto> {
    const run = await this.getRun(user, id);
    return this.applyTransition(run, verifyCart(run.lines, report));
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteExpiredRuns(): Promise<void> {
    await this.dataSource.manager.delete(CartRun, { createdAt: LessThan(new Date(Date.now() - RETENTION_MS)) });
  }

  /** A repeated transition changes nothing. The update is conditional, so a concurrent one cannot reopen an ended run. */
  private async applyTransition(run: CartRunDto, changes: RunChanges): Promise<CartRunDto> {
    if (run.state === changes.state) return run;
    const where = { id: run.id, state: In(SOURCE_STATES[changes.state]) };
    const { affected } = await this.dataSource.manager.update(CartRun, where, changes);
    if (affected) return { ...run, ...changes };
    throw new ApiException(HttpStatus.CONFLICT, 'invalidTransition', 'This cart fill has moved on. Start it again.');
  }
}
