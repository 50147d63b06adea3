import { randomUUID } from 'node:crypto';
import { createAddition, createOperation } from '../dev/lists/create-operation';
import type { ListDeltaDto } from '../src/lists/dto/list-delta.dto';
import type { ListItemDto } from '../src/lists/dto/list-item.dto';
import type { ItemFieldsDto, OperationsResultDto } from '../src/lists/dto/operation.dto';
import type { CreateListDto } from '../src/lists/dto/save-list.dto';
import type { ComparisonDto } from '../src/pricing/dto/comparison.dto';
import type { TestUser } from './test-server';
import { waitUntil } from './wait-until';

/** Items are added in the past, so that a test can date edits before the present and after the addition. */
const ADDITION_OFFSET_MS = -3_600_000;

/** One user's requests about one list. */
export class ListClient {
  readonly path: string;

  constructor(
    private readonly user: Pick<TestUser, 'api'>,
    readonly id: string,
  ) {
    this.path = `/lists/${id}`;
  }

  static async create(user: Pick<TestUser, 'api'>, overrides: Partial<CreateListDto> = {}): Promise<ListClient> {
    const body = { id: randomUUID(), name: 'Weekly shop', ...overrides };
    await user.api.post('/lists').send(body).expect(201);
    return new ListClient(user, body.id);
  }

  forUser(user: Pick<TestUser, 'api'>): ListClient {
    return new ListClient(user, this.id);
  }

  async sendOperations(...operations: object[]): Promise<OperationsResultDto> {
    return (await this.user.api.post(`${this.path}/operations`).send({ operations }).expect(200)).body;
  }

  /** Returns the ids of the new items. */
  async addItems(...items: (string | ItemFieldsDto)[]): Promise<string[]> {
    const operations = items.map(item =>
      createAddition(typeof item === 'string' ? { text: item } : item, ADDITION_OFFSET_MS),
    );
    await this.sendOperations(...operations);
    return operations.map(operation => operation.itemId);
  }

  editItem(itemId: string, fields: ItemFieldsDto, offsetMs = 0): Promise<OperationsResultDto> {
    return this.sendOperations(createOperation(itemId, fields, offsetMs));
  }

  async getDelta(since?: number): Promise<ListDeltaDto> {
    return (await this.user.api.get(this.path).query({ since }).expect(200)).body;
  }

  async getItems(): Promise<ListItemDto[]> {
    return (await this.getDelta()).items;
  }

  /** Describes each row by its amount and name: "750 g mince". */
  async getRowLabels(): Promise<string[]> {
    const rows = (await this.getItems()).flatMap(item => item.row ?? []);
    return rows.map(({ quantity, unit, name }) => [quantity, unit, name].filter(Boolean).join(' '));
  }

  /** Returns the items once background matching has finished. */
  waitForMatches(): Promise<ListItemDto[]> {
    return waitUntil(async () => {
      const items = await this.getItems();
      return items.every(item => !item.row?.matches.some(match => match.status === 'matching')) && items;
    }, 'background matching');
  }

  async price(): Promise<ComparisonDto> {
    return (await this.user.api.post('/price').send({ listId: this.id }).expect(200)).body;
  }
}
