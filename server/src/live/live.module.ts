import { Module } from '@nestjs/common';
import { ListsModule } from '../lists/lists.module';
import { ConnectionRegistry } from './connection-registry';
import { LiveGateway } from './live.gateway';
import { NotificationListener } from './notification-listener';
import { NotificationRelay } from './notification-relay';

@Module({
  imports: [ListsModule],
  providers: [ConnectionRegistry, LiveGateway, NotificationListener, NotificationRelay],
})
export class LiveModule {}
