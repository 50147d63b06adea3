import { Module } from '@nestjs/common';
import { HouseholdsController } from './households.controller';
import { HouseholdsService } from './households.service';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { MembershipService } from './membership.service';
import { PeopleController } from './people.controller';
import { PeopleService } from './people.service';

@Module({
  controllers: [HouseholdsController, InvitesController, PeopleController],
  providers: [HouseholdsService, InvitesService, MembershipService, PeopleService],
  exports: [InvitesService, PeopleService],
})
export class HouseholdsModule {}
