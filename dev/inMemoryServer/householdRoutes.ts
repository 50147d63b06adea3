import { v4 as createUuid } from 'uuid';
import type {
  HouseholdDto,
  InvitePreviewDto,
  PersonDto,
  ReceiptDto,
  SavePersonDto,
  SubscriptionDto,
  UpdateHouseholdDto,
} from '../../src/services/generated';
import type { RouteHandlers, RouteRequest } from './routeHandlers';

const FIXED_INVITE = { url: 'https://punnet.test/invite/fixed-token', expiresAt: '2099-01-01T12:00:00.000Z' };
const FIXED_PREVIEW: InvitePreviewDto = {
  householdName: 'Flat 2',
  ownerName: 'Kim',
  memberCount: 1,
  isAlreadyMember: false,
};

/** One household, which every account sees. */
export class HouseholdRecords {
  readonly settings: Pick<HouseholdDto, 'name' | 'defaultServings' | 'invite'> = {
    name: 'Our household',
    defaultServings: 2,
    invite: null,
  };
  /** The members other than the caller. */
  otherMembers: HouseholdDto['members'] = [];
  readonly personById = new Map<string, PersonDto>();

  savePerson(details: SavePersonDto, id: string = createUuid()): PersonDto {
    this.personById.set(id, { ...details, id });
    return { ...details, id };
  }
}

function getSubscription({ account }: Pick<RouteRequest, 'account'>): SubscriptionDto {
  return {
    status: account.subscriptionStatus,
    plan: account.isSharingActive ? 'yearly' : null,
    expiresAt: account.trialEndsAt,
    willRenew: account.isSharingActive,
    availableStores: ['apple', 'google'],
  };
}

export function createHouseholdHandlers(records: HouseholdRecords): RouteHandlers {
  function getHousehold({
    account: { id, displayName, role, householdId },
  }: Pick<RouteRequest, 'account'>): HouseholdDto {
    const members = [{ id, displayName, role }, ...records.otherMembers];
    return { ...records.settings, id: householdId, maxMemberCount: 5, members };
  }

  return {
    getHousehold,
    updateHousehold(request: RouteRequest<UpdateHouseholdDto>) {
      Object.assign(records.settings, request.body);
      return getHousehold(request);
    },
    removeMember: ({ params }) =>
      void (records.otherMembers = records.otherMembers.filter(({ id }) => id !== params.id)),
    leaveHousehold: () => undefined,

    createInvite: () => (records.settings.invite = FIXED_INVITE),
    revokeInvites: () => void (records.settings.invite = null),
    previewInvite: () => FIXED_PREVIEW,
    joinHousehold: () => undefined,

    getPeople: () => [...records.personById.values()],
    createPerson: ({ body }: RouteRequest<SavePersonDto>) => records.savePerson(body),
    updatePerson: ({ body, params }: RouteRequest<SavePersonDto>) => records.savePerson(body, params.id),
    deletePerson: ({ params }) => void records.personById.delete(params.id ?? ''),

    getSubscription,
    submitReceipt({ account, body }: RouteRequest<ReceiptDto>) {
      const { status } = JSON.parse(body.token);
      return getSubscription({
        account: Object.assign(account, { subscriptionStatus: status, isSharingActive: status !== 'lapsed' }),
      });
    },
  };
}
