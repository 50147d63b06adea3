export class AiUsageMonthDto {
  /** The UTC month, as `YYYY-MM`. */
  month!: string;
  requestCount!: number;
  tokensIn!: number;
  tokensOut!: number;
}

export class AiUsageDto extends AiUsageMonthDto {
  /** Earlier months with any use, latest first. */
  previousMonths!: AiUsageMonthDto[];
  /** False when the built-in rules do all parsing, so that no text leaves the server. */
  hasLanguageModel!: boolean;
}
