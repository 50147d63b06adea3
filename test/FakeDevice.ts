import { InMemorySocket } from '../dev/inMemoryServer/InMemorySocket';
import { RouteError } from '../dev/inMemoryServer/routeHandlers';
import { createSyncEngine } from '../src/sync/syncEngine';
import { RequestRejectedError } from '../src/sync/transport';
import { createInMemoryStorage } from './inMemoryStorage';
import { createServerWithList, LIST_ID } from './listBuilders';

const REQUEST_TIMEOUT_MS = 15_000;

const sleep = durationMs => durationMs > 0 && new Promise(resolve => setTimeout(resolve, durationMs));
const cloneJson = value => value && JSON.parse(JSON.stringify(value));

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** One phone: the real sync engine, its own storage and clock, and a faulty network to `server`. Needs fake timers. */
export class FakeDevice {
  storage = createInMemoryStorage();
  isReachable = true;
  latencyMs = 0;
  /** Each entry affects one request: `dropRequest`, `dropResponse` or `repeatRequest`. */
  faults = [];
  dropsNextMessage = false;
  changedResources = [];

  /** The server's changes as this device's socket receives them. */
  lists = {
    changes: {
      subscribe: handler =>
        this.server.lists.changes.subscribe(message => {
          if (!this.dropsNextMessage) handler(message);
          this.dropsNextMessage = false;
        }),
    },
  };

  constructor(server, { userId = 'maya', clockErrorMs = 0 } = {}) {
    Object.assign(this, { server, userId, clockErrorMs });
  }

  static async start(server, options) {
    const device = new FakeDevice(server, options);
    await device.restart();
    return device;
  }

  get actions() {
    return this.engine.actions;
  }

  get state() {
    return this.engine.store.getState();
  }

  get isOffline() {
    return this.state.hasSendFailed || this.state.hasFetchFailed;
  }

  getList(listId = LIST_ID) {
    return this.engine.selectors.selectList(this.state, listId);
  }

  getRow(name) {
    return this.getList().rows.find(row => row.name === name);
  }

  getRowNames(listId = LIST_ID) {
    return this.getList(listId).rows.map(row => row.name);
  }

  updateRow(name, fields) {
    this.actions.updateRow(LIST_ID, this.getRow(name), fields);
  }

  async setConnected(isConnected) {
    this.isReachable = isConnected;
    this.engine.reportNetworkChange(isConnected);
    await advanceTime();
  }

  async restart() {
    await this.engine?.stop();
    this.engine = createSyncEngine({
      userId: this.userId,
      token: 'token',
      storage: this.storage,
      transport: this.createTransport(),
      createSocket: () => new InMemorySocket(this),
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
      estimateItem: () => ({}),
      onResourceChanged: resource => this.changedResources.push(resource),
    });
    await this.engine.load();
    this.engine.enterForeground();
    await advanceTime();
  }

  createTransport() {
    return {
      getLists: () => this.sendRequest('getLists'),
      getList: (id, since) => this.sendRequest('getList', { params: { id }, query: { since } }),
      createList: body => this.sendRequest('createList', { body }),
      updateList: (id, body) => this.sendRequest('updateList', { params: { id }, body }),
      deleteList: id => this.sendRequest('deleteList', { params: { id } }),
      applyOperations: (id, body) => this.sendRequest('applyOperations', { params: { id }, body }),
      saveAisleOrder: (branchId, aisles) => this.sendRequest('saveAisleOrder', { body: { branchId, aisles } }),
      learnAisleOrder: (branchId, aisles) => this.sendRequest('learnAisleOrder', { body: { branchId, aisles } }),
      resetAisleOrder: branchId => this.sendRequest('resetAisleOrder', { body: { branchId } }),
    };
  }

  async sendRequest(operationId, request = {}) {
    if (!this.isReachable) throw new Error('The network is unreachable');
    const fault = this.faults.shift();
    await sleep(this.latencyMs / 2);
    const response = fault === 'dropRequest' ? undefined : this.handleRequest(operationId, request);
    if (fault === 'repeatRequest') setTimeout(() => this.handleRequest(operationId, request), REQUEST_TIMEOUT_MS);
    if (fault === 'dropRequest' || fault === 'dropResponse') {
      await sleep(REQUEST_TIMEOUT_MS);
      throw new Error('The request timed out');
    }
    await sleep(this.latencyMs / 2);
    return response;
  }

  handleRequest(operationId, request) {
    this.server.requests.push({ ...request, operationId });
    try {
      return cloneJson(this.server.handlers[operationId]({ ...cloneJson(request), account: { id: this.userId } }));
    } catch (error) {
      const isRejected = error instanceof RouteError && error.statusCode < 500;
      throw isRejected ? new RequestRejectedError(error.statusCode, error.message) : error;
    }
  }
}

/** Returns two devices, of the users `maya` and `jo`, on a server whose list holds `items`. */
export async function startTwoDevices(items, firstOptions = {}, secondOptions = {}) {
  const server = createServerWithList(items);
  const maya = await FakeDevice.start(server, firstOptions);
  const jo = await FakeDevice.start(server, { userId: 'jo', ...secondOptions });
  return { server, maya, jo };
}
