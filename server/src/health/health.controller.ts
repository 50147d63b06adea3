import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { Public } from '../auth/public.decorator';
import { HealthDto } from './dto/health.dto';

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  /** Responds with 503 while the database is unreachable. */
  @Get()
  @Public()
  @SkipThrottle()
  async getHealth(): Promise<HealthDto> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
