import { Controller, Get, Query } from '@nestjs/common';
import { Public } from '../../src/auth/public.decorator';
import { createNotFoundException } from '../../src/errors/api.exception';
import { SAMPLE_PAGES } from './sample-pages';

/** Stands in for recipe sites, which a browser may not read across origins. It makes no request of its own. */
@Controller('dev/recipe-pages')
@Public()
export class DevRecipePagesController {
  @Get()
  getPage(@Query('url') url: string): { html: string } {
    const html = SAMPLE_PAGES.get(url);
    if (html === undefined) throw createNotFoundException();
    return { html };
  }
}
