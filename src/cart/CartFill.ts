import { createStore } from 'zustand/vanilla';
import { createCartRun, failCartRun, setCartRunState, verifyCartRun } from '../services/generated';
import type { ActiveCartRunState, CartProfileDto, CartRunDto, CreateCartRunDto } from '../services/generated';
import { ADAPTER_FACTORIES } from './adapters/adapterFactories';
import type { CartAdapter, SiteCart, SiteSession } from './adapters/types';
import { createCartReport, findOtherLines, findQuantityConflicts, getInitialStatuses } from './cartContents';
import { CartError, hasReason } from './CartError';
import { createSiteClient } from './siteClient';
import { SiteConnection } from './SiteConnection';
import type { FillState, FillStep, QuantityDecisions } from './types';
import { waitForState } from './waitForState';
import { writeQuantities } from './writeQuantities';

/** Stops the loop on a site that reports a valid session and then refuses every write. */
const MAX_PASS_COUNT = 5;

/** One attempt to fill a cart, from creating the run to its verification. A retry is a new instance. */
export class CartFill {
  readonly store = createStore<FillState>(() => ({
    step: { name: 'connecting' },
    run: null,
    lineStatuses: {},
    decisions: {},
  }));
  readonly connection: SiteConnection;
  private readonly adapter: CartAdapter;
  private readonly abortController = new AbortController();
  private readonly signal = this.abortController.signal;

  constructor(
    private readonly profile: CartProfileDto,
    private readonly target: CreateCartRunDto,
    /** Resolves once the server has the list's latest edits. */
    private readonly sendEdits: () => Promise<unknown>,
  ) {
    this.connection = new SiteConnection(profile, this.signal);
    this.adapter = ADAPTER_FACTORIES[profile.adapter](createSiteClient(this.connection), profile);
  }

  /** Never rejects: a failure becomes the `failed` step. */
  async start(): Promise<void> {
    try {
      await this.sendEdits();
      const { data: run } = await createCartRun({ body: this.target, signal: this.signal });
      this.store.setState({ run });
      await this.fillWithResume(run);
    } catch (error) {
      await this.recordFailure(this.signal.aborted ? new CartError('cancelled', 'The fill was cancelled') : error);
    }
  }

  cancel(): void {
    this.abortController.abort();
  }

  /** Answers the `confirming` step. */
  confirmChanges(decisions: QuantityDecisions): void {
    this.store.setState(state => ({ step: { name: 'connecting' }, decisions: { ...state.decisions, ...decisions } }));
  }

  private async fillWithResume(run: CartRunDto): Promise<void> {
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      try {
        const session = await this.signIn(passIndex > 0);
        await this.writeLines(run, await this.prepareCart(run, session));
        return await this.verifyCart(run);
      } catch (error) {
        if (!hasReason(error, 'signInRequired')) throw error;
        this.setStep({ name: 'connecting' });
        await this.recordState(run, 'signingIn');
      }
    }
    throw new CartError('siteError', `The sign-in was lost ${MAX_PASS_COUNT} times`);
  }

  private async signIn(hasExpired: boolean): Promise<SiteSession> {
    this.connection.openPage(this.profile.cartUrl);
    let session = await this.readSessionOnNextPage();
    if (!session) {
      this.setStep({ name: 'signingIn', hasExpired });
      this.connection.openPage(this.profile.signInUrl);
    }
    while (!session) session = await this.readSessionOnNextPage();
    this.setStep({ name: 'connecting' });
    return session;
  }

  private async readSessionOnNextPage(): Promise<SiteSession | null> {
    await this.connection.waitForNextPage();
    try {
      return await this.adapter.readSession();
    } catch (error) {
      if (hasReason(error, 'signInRequired')) return null;
      throw error;
    }
  }

  /** Selects the run's store and returns the cart there. A site can keep a separate cart for each store. */
  private async prepareCart(run: CartRunDto, session: SiteSession): Promise<SiteCart> {
    const cart = await this.adapter.readCart();
    const isStoreChanging = session.storeId !== run.storeId;
    await this.requestConfirmation(run, cart, isStoreChanging && cart.lines.length > 0);
    if (!isStoreChanging) return cart;
    await this.adapter.selectStore(run.storeId);
    return this.prepareCart(run, await this.requireSessionAtStore(run));
  }

  private async requireSessionAtStore({ storeId }: CartRunDto): Promise<SiteSession> {
    const session = await this.adapter.readSession();
    if (session.storeId !== storeId) throw new CartError('storeRefused', `The selected store is not ${storeId}`);
    return session;
  }

  private async requestConfirmation({ lines }: CartRunDto, cart: SiteCart, isStoreChanging: boolean): Promise<void> {
    const { decisions, lineStatuses } = this.store.getState();
    // After a resume, a line that this fill added differs only because the site changed its quantity.
    const needsDecision = (productId: string) => !decisions[productId] && lineStatuses[productId] !== 'added';
    const conflicts = findQuantityConflicts(lines, cart).filter(({ line }) => needsDecision(line.product.productId));
    if (conflicts.length === 0 && !isStoreChanging) return;
    this.setStep({ name: 'confirming', conflicts, otherLines: findOtherLines(lines, cart), isStoreChanging });
    await waitForState(this.store, ({ step }) => (step.name === 'confirming' ? undefined : step), {
      signal: this.signal,
    });
  }

  private async writeLines(run: CartRunDto, cart: SiteCart): Promise<void> {
    await this.recordState(run, 'filling');
    const lineStatuses = getInitialStatuses(run.lines, cart, this.store.getState().decisions);
    this.store.setState({ step: { name: 'filling' }, lineStatuses });
    const writes = run.lines.map(line => line.product).filter(({ productId }) => lineStatuses[productId] === 'waiting');
    await writeQuantities(this.adapter, writes, changedStatuses =>
      this.store.setState(state => ({ lineStatuses: { ...state.lineStatuses, ...changedStatuses } })),
    );
  }

  private async verifyCart(run: CartRunDto): Promise<void> {
    this.setStep({ name: 'verifying' });
    await this.recordState(run, 'verifying');
    const cart = await this.adapter.readCart();
    // After the read, because an expired sign-in can return an empty guest cart with no error.
    await this.requireSessionAtStore(run);
    const body = createCartReport(run.lines, cart, this.store.getState().lineStatuses);
    const { data: verifiedRun } = await verifyCartRun({ path: { id: run.id }, body, signal: this.signal });
    this.store.setState({ run: verifiedRun, step: { name: 'finished', cart } });
  }

  private setStep(step: FillStep): void {
    this.store.setState({ step });
  }

  private async recordState({ id }: CartRunDto, state: ActiveCartRunState): Promise<void> {
    await setCartRunState({ path: { id }, body: { state }, signal: this.signal });
  }

  private async recordFailure(error: unknown): Promise<void> {
    this.setStep({ name: 'failed', error });
    const { run } = this.store.getState();
    if (!run || !(error instanceof CartError) || error.reason === 'signInRequired') return;
    // The screen already shows the failure, and a retry starts a new run, so an unrecorded one loses nothing.
    await failCartRun({ path: { id: run.id }, body: { reason: error.reason }, throwOnError: false });
  }
}
