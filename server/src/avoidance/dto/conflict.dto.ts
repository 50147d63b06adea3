import { ApiProperty } from '@nestjs/swagger';
import { CONFLICT_KINDS } from '../avoidance.types';
import type { Conflict, ConflictKind } from '../avoidance.types';

export class ConflictDto implements Conflict {
  @ApiProperty({ enum: CONFLICT_KINDS, enumName: 'ConflictKind' })
  kind!: ConflictKind;

  /** The allergy, diet or dislike as the household recorded it. */
  value!: string;

  /** The `displayLabel` of each person who has this restriction. */
  personLabels!: string[];
}
