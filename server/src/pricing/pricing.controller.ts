import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { ComparisonService } from './comparison.service';
import { ComparisonDto, PriceListDto } from './dto/comparison.dto';
import { PreviewDto, PreviewItemsDto } from './dto/preview.dto';
import { PreviewService } from './preview.service';

@Controller()
export class PricingController {
  constructor(
    private readonly comparisonService: ComparisonService,
    private readonly previewService: PreviewService,
  ) {}

  /** Prices the list at each of its branches. A branch that failed is tried again. */
  @Post('price')
  @HttpCode(HttpStatus.OK)
  priceList(@CurrentUser() user: AuthenticatedUser, @Body() { listId }: PriceListDto): Promise<ComparisonDto> {
    return this.comparisonService.priceList(user, listId);
  }

  /** Returns the match of each proposed item, and the row that it would join. Saves nothing. */
  @Post('lists/:id/preview')
  @HttpCode(HttpStatus.OK)
  previewItems(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: PreviewItemsDto,
  ): Promise<PreviewDto> {
    return this.previewService.previewItems(user, id, body);
  }
}
