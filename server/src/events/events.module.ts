import { Global, Module } from '@nestjs/common';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { ScheduleModule } from '@nestjs/schedule';
import { ChangePublisher } from './change-publisher';
import { DomainEvents } from './domain-events';

@Global()
@Module({
  imports: [EventEmitterModule.forRoot(), ScheduleModule.forRoot()],
  providers: [ChangePublisher, DomainEvents],
  exports: [ChangePublisher, DomainEvents],
})
export class EventsModule {}
