import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { FoodsController } from './foods.controller';

@Module({ imports: [HouseholdsModule], controllers: [FoodsController] })
export class FoodsModule {}
