import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { PersonDto, SavePersonDto } from './dto/person.dto';
import { OwnerOnly } from './owner.guard';
import { PeopleService } from './people.service';

@Controller('people')
export class PeopleController {
  constructor(private readonly peopleService: PeopleService) {}

  @Get()
  getPeople(@CurrentUser() user: AuthenticatedUser): Promise<PersonDto[]> {
    return this.peopleService.getPeople(user.householdId);
  }

  @Post()
  @OwnerOnly()
  createPerson(@CurrentUser() user: AuthenticatedUser, @Body() body: SavePersonDto): Promise<PersonDto> {
    return this.peopleService.createPerson(user.householdId, body);
  }

  @Put(':id')
  @OwnerOnly()
  updatePerson(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: SavePersonDto,
  ): Promise<PersonDto> {
    return this.peopleService.updatePerson(user.householdId, id, body);
  }

  @Delete(':id')
  @OwnerOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePerson(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<void> {
    return this.peopleService.deletePerson(user.householdId, id);
  }
}
