import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import { ChangePublisher } from '../events/change-publisher';
import { DomainEvents } from '../events/domain-events';
import type { PersonDto, SavePersonDto } from './dto/person.dto';
import { Person } from './entities/person.entity';
import { findAddedRestrictions } from './find-added-restrictions';
import { lockHousehold } from './lock-household';

const MAX_PERSON_COUNT = 20;

function toPersonDto({ id, displayLabel, allergies, diets, dislikes }: Person): PersonDto {
  return { id, displayLabel, allergies, diets, dislikes };
}

function toColumns({ displayLabel, allergies, diets, dislikes }: SavePersonDto): SavePersonDto {
  return {
    displayLabel,
    allergies: [...new Set(allergies)],
    diets: [...new Set(diets)],
    dislikes: [...new Set(dislikes)],
  };
}

function mergeRestrictions(target: SavePersonDto, source: SavePersonDto): SavePersonDto {
  return toColumns({
    displayLabel: target.displayLabel,
    allergies: [...target.allergies, ...source.allergies],
    diets: [...target.diets, ...source.diets],
    dislikes: [...target.dislikes, ...source.dislikes],
  });
}

@Injectable()
export class PeopleService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
    private readonly domainEvents: DomainEvents,
  ) {}

  async getPeople(householdId: string, manager = this.dataSource.manager): Promise<PersonDto[]> {
    const people = await manager.find(Person, { where: { householdId }, order: { createdAt: 'ASC', id: 'ASC' } });
    return people.map(toPersonDto);
  }

  getRestrictions(householdId: string, manager?: EntityManager): Promise<PersonRestrictions[]> {
    return this.getPeople(householdId, manager);
  }

  createPerson(householdId: string, details: SavePersonDto): Promise<PersonDto> {
    return this.changePeople(householdId, async manager => {
      if ((await manager.countBy(Person, { householdId })) >= MAX_PERSON_COUNT) {
        const message = `A household can have details for up to ${MAX_PERSON_COUNT} people.`;
        throw new ApiException(HttpStatus.CONFLICT, 'tooManyPeople', message);
      }
      return toPersonDto(await manager.save(manager.create(Person, { householdId, ...toColumns(details) })));
    });
  }

  updatePerson(householdId: string, id: string, details: SavePersonDto): Promise<PersonDto> {
    return this.changePeople(householdId, async manager => {
      const columns = toColumns(details);
      const { affected } = await manager.update(Person, { id, householdId }, columns);
      if (!affected) {
        throw createNotFoundException();
      }
      return { id, ...columns };
    });
  }

  deletePerson(householdId: string, id: string): Promise<void> {
    return this.changePeople(householdId, async manager => {
      const { affected } = await manager.delete(Person, { id, householdId });
      if (!affected) {
        throw createNotFoundException();
      }
    });
  }

  /** Copies people between households. A person whose label already exists there gains the restrictions. */
  async copyPeople(
    manager: EntityManager,
    personIds: readonly string[],
    sourceHouseholdId: string,
    householdId: string,
  ): Promise<void> {
    const sourcePeople = await manager.findBy(Person, { id: In(personIds), householdId: sourceHouseholdId });
    if (sourcePeople.length === 0) {
      return;
    }
    const previousPeople = await this.getPeople(householdId, manager);
    const people = await manager.findBy(Person, { householdId });
    for (const source of sourcePeople) {
      const namesake = people.find(person => person.displayLabel.toLowerCase() === source.displayLabel.toLowerCase());
      if (namesake) {
        Object.assign(namesake, mergeRestrictions(namesake, source));
      } else {
        people.push(manager.create(Person, { householdId, ...toColumns(source) }));
      }
    }
    await manager.save(people);
    await this.publishPeopleChange(manager, householdId, previousPeople);
  }

  private async publishPeopleChange(
    manager: EntityManager,
    householdId: string,
    previousPeople: PersonDto[],
  ): Promise<void> {
    const addedRestrictions = findAddedRestrictions(previousPeople, await this.getPeople(householdId, manager));
    await this.domainEvents.emit('peopleChanged', { manager, householdId, addedRestrictions });
    await this.changePublisher.publish(manager, { householdId }, 'people');
  }

  private changePeople<Result>(
    householdId: string,
    applyChange: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(async manager => {
      await lockHousehold(manager, householdId);
      const previousPeople = await this.getPeople(householdId, manager);
      const result = await applyChange(manager);
      await this.publishPeopleChange(manager, householdId, previousPeople);
      return result;
    });
  }
}
