import { v4 as createUuid } from 'uuid';
import type {
  AccountDto,
  AiConsentDto,
  AiUsageDto,
  SessionDto,
  UpdateAccountDto,
  VerifyCodeDto,
} from '../../src/services/generated';
import { RouteError, type RouteHandlers, type RouteRequest } from './routeHandlers';

export const FIXED_SIGN_IN_CODE = '246810';
const FIXED_AI_USAGE: AiUsageDto = {
  month: '2030-01',
  requestCount: 0,
  tokensIn: 0,
  tokensOut: 0,
  previousMonths: [],
  hasLanguageModel: false,
};

export class AccountRecords {
  readonly accountByToken = new Map<string, AccountDto>();

  createSession(overrides: Partial<AccountDto> = {}): SessionDto {
    const token = createUuid();
    const account: AccountDto = {
      id: createUuid(),
      email: 'maya@punnet.test',
      displayName: 'Maya',
      householdId: createUuid(),
      role: 'owner',
      hasAiConsent: true,
      subscriptionStatus: 'none',
      trialEndsAt: null,
      isSharingActive: false,
      defaultServings: 2,
      ...overrides,
    };
    this.accountByToken.set(token, account);
    return { token, account };
  }
}

export function createAccountHandlers(records: AccountRecords): RouteHandlers {
  return {
    requestSignInCode: () => undefined,
    verifySignInCode({ body: { email, code } }: RouteRequest<VerifyCodeDto>) {
      if (code !== FIXED_SIGN_IN_CODE) throw new RouteError(400, 'That code isn’t right.');
      return records.createSession({ email, hasAiConsent: false });
    },
    signOut: () => undefined,
    getAccount: ({ account }) => account,
    updateAccount: ({ account, body }: RouteRequest<UpdateAccountDto>) => Object.assign(account, body),
    deleteAccount: () => undefined,
    getAiUsage: () => FIXED_AI_USAGE,
    setAiConsent: ({ account, body }: RouteRequest<AiConsentDto>) =>
      Object.assign(account, { hasAiConsent: body.granted }),
  };
}
