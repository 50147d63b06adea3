import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { AppLinksController } from './app-links.controller';
import { PagesController } from './pages.controller';

@Module({ imports: [HouseholdsModule], controllers: [AppLinksController, PagesController] })
export class PagesModule {}
