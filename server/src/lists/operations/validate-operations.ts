import { plainToInstance } from 'class-transformer';
import { isObject, validateSync, type ValidationError } from 'class-validator';
import { OperationDto, type ItemFieldsDto, type RejectedOperationDto } from '../dto/operation.dto';

export interface Operation {
  id: string;
  itemId: string;
  /** Milliseconds since the epoch, by the client's clock. */
  timestamp: number;
  fields: ItemFieldsDto;
}

function getMessages({ constraints = {}, children = [] }: ValidationError): string[] {
  return [...Object.values(constraints), ...children.flatMap(getMessages)];
}

/** Separates the well-formed operations from the others, so that one of those cannot block a client's outbox. */
export function validateOperations(inputs: unknown[]): {
  operations: Operation[];
  invalidOperations: RejectedOperationDto[];
} {
  const operations: Operation[] = [];
  const invalidOperations: RejectedOperationDto[] = [];
  for (const input of inputs) {
    const operation = plainToInstance(OperationDto, isObject(input) ? input : {});
    const { id, itemId, updatedAt, fields } = operation;
    const [message] = validateSync(operation, { whitelist: true }).flatMap(getMessages);
    if (message === undefined && !Number.isNaN(Date.parse(updatedAt))) {
      // PostgreSQL returns UUIDs in lower case.
      operations.push({ id, itemId: itemId.toLowerCase(), timestamp: Date.parse(updatedAt), fields });
    } else {
      invalidOperations.push({
        id: typeof id === 'string' ? id : '',
        code: 'invalidOperation',
        message: message ?? 'updatedAt must be a valid time',
      });
    }
  }
  return { operations, invalidOperations };
}
