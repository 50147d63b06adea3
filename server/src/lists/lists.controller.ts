import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { ApiExtraModels } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { LIVE_MESSAGE_DTOS } from '../live/dto/live-message.dto';
import { DeltaQueryDto, ListDeltaDto } from './dto/list-delta.dto';
import { ListSummariesDto } from './dto/list-summary.dto';
import { ApplyOperationsDto, OperationsResultDto } from './dto/operation.dto';
import { PastItemDto } from './dto/past-item.dto';
import { CreateListDto, UpdateListDto } from './dto/save-list.dto';
import { ListSummariesService } from './list-summaries.service';
import { ListsService } from './lists.service';
import { OperationsService } from './operations/operations.service';
import { PastItemsService } from './past-items.service';

@Controller()
@ApiExtraModels(...LIVE_MESSAGE_DTOS)
export class ListsController {
  constructor(
    private readonly listsService: ListsService,
    private readonly operationsService: OperationsService,
    private readonly listSummariesService: ListSummariesService,
    private readonly pastItemsService: PastItemsService,
  ) {}

  @Get('lists')
  getLists(@CurrentUser() user: AuthenticatedUser): Promise<ListSummariesDto> {
    return this.listSummariesService.getSummaries(user);
  }

  /** Repeating the request changes nothing. */
  @Post('lists')
  createList(@CurrentUser() user: AuthenticatedUser, @Body() body: CreateListDto): Promise<ListDeltaDto> {
    return this.listsService.createList(user, body);
  }

  /** Returns the items changed after version `since`, removed ones included. Without it, returns the whole list. */
  @Get('lists/:id')
  getList(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Query() { since }: DeltaQueryDto,
  ): Promise<ListDeltaDto> {
    return this.listsService.getDelta(user, id, since);
  }

  @Patch('lists/:id')
  updateList(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: UpdateListDto,
  ): Promise<ListDeltaDto> {
    return this.listsService.updateList(user, id, body);
  }

  @Delete('lists/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteList(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<void> {
    return this.listsService.deleteList(user, id);
  }

  /** Applies the operations in order. The response holds every item that they name, changed or not. */
  @Post('lists/:id/operations')
  @HttpCode(HttpStatus.OK)
  applyOperations(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: ApplyOperationsDto,
  ): Promise<OperationsResultDto> {
    return this.operationsService.applyOperations(user, id, body);
  }

  /** Returns the foods on the user's readable lists in the past year, most often checked first. */
  @Get('past-items')
  getPastItems(@CurrentUser() user: AuthenticatedUser): Promise<PastItemDto[]> {
    return this.pastItemsService.getPastItems(user);
  }
}
