import { Module } from '@nestjs/common';
import { AisleOrdersController } from './aisle-orders.controller';
import { AisleOrdersService } from './aisle-orders.service';

@Module({ controllers: [AisleOrdersController], providers: [AisleOrdersService] })
export class AisleOrdersModule {}
