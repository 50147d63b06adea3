import { ApiProperty } from '@nestjs/swagger';
import { type Resource, RESOURCES } from '../../events/change-publisher';
import { ListDeltaDto } from '../../lists/dto/list-delta.dto';

export class TokenDto {
  token!: string;
}

/** Client to server, as the first message. */
export class AuthenticateMessageDto {
  @ApiProperty({ enum: ['authenticate'] })
  event!: 'authenticate';

  data!: TokenDto;
}

export class AuthenticatedMessageDto {
  @ApiProperty({ enum: ['authenticated'] })
  event!: 'authenticated';
}

/** Client to server, to detect a dead connection. */
export class PingMessageDto {
  @ApiProperty({ enum: ['ping'] })
  event!: 'ping';
}

export class PongMessageDto {
  @ApiProperty({ enum: ['pong'] })
  event!: 'pong';
}

export class ListChangedMessageDto {
  @ApiProperty({ enum: ['listChanged'] })
  event!: 'listChanged';

  data!: ListDeltaDto;
}

export class RemovedListDto {
  id!: string;
}

/** The list was deleted, or the user can no longer read it. */
export class ListRemovedMessageDto {
  @ApiProperty({ enum: ['listRemoved'] })
  event!: 'listRemoved';

  data!: RemovedListDto;
}

export class ChangedResourceDto {
  @ApiProperty({ enum: RESOURCES })
  resource!: Resource;
}

export class ResourceChangedMessageDto {
  @ApiProperty({ enum: ['resourceChanged'] })
  event!: 'resourceChanged';

  data!: ChangedResourceDto;
}

export const LIVE_MESSAGE_DTOS = [
  AuthenticateMessageDto,
  AuthenticatedMessageDto,
  PingMessageDto,
  PongMessageDto,
  ListChangedMessageDto,
  ListRemovedMessageDto,
  ResourceChangedMessageDto,
];

export type ServerMessage =
  AuthenticatedMessageDto | PongMessageDto | ListChangedMessageDto | ListRemovedMessageDto | ResourceChangedMessageDto;
