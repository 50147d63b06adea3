import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { tokenize } from '../parsing/tokens';
import type { AiUsageDto } from './dto/ai-usage.dto';
import { AiUsage } from './entities/ai-usage.entity';
import type { TokenCounts } from './language-model/language-model';

function getCurrentMonth(): string {
  return new Date().toISOString().slice(0, 7);
}

@Injectable()
export class AiUsageService {
  constructor(private readonly dataSource: DataSource) {}

  async recordTokens(userId: string, { tokensIn, tokensOut }: TokenCounts): Promise<void> {
    await this.dataSource.query(
      `INSERT INTO ai_usage (user_id, month, request_count, tokens_in, tokens_out) VALUES ($1, $2, 1, $3, $4)
       ON CONFLICT (user_id, month) DO UPDATE SET
         request_count = ai_usage.request_count + 1,
         tokens_in = ai_usage.tokens_in + excluded.tokens_in,
         tokens_out = ai_usage.tokens_out + excluded.tokens_out`,
      [userId, getCurrentMonth(), tokensIn, tokensOut],
    );
  }

  /** Records a request that the built-in rules answered. Each word, number and symbol counts as one token. */
  recordText(userId: string, inputText: string, outputText: string): Promise<void> {
    return this.recordTokens(userId, { tokensIn: tokenize(inputText).length, tokensOut: tokenize(outputText).length });
  }

  async getUsage(userId: string): Promise<Omit<AiUsageDto, 'hasLanguageModel'>> {
    const records = await this.dataSource.manager.find(AiUsage, { where: { userId }, order: { month: 'DESC' } });
    const months = records.map(({ userId: _userId, ...usage }) => usage);
    const month = getCurrentMonth();
    return {
      ...(months.find(usage => usage.month === month) ?? { month, requestCount: 0, tokensIn: 0, tokensOut: 0 }),
      previousMonths: months.filter(usage => usage.month !== month),
    };
  }
}
