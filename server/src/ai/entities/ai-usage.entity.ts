import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';

const bigintAsNumber = { from: Number, to: (value: number) => value };

@Entity('ai_usage')
export class AiUsage {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string;

  /** The UTC month, as `YYYY-MM`. */
  @PrimaryColumn('text')
  month!: string;

  @Column('integer')
  requestCount!: number;

  @Column('bigint', { transformer: bigintAsNumber })
  tokensIn!: number;

  @Column('bigint', { transformer: bigintAsNumber })
  tokensOut!: number;
}
