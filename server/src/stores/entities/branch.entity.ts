import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Chain } from '../chains';

@Entity('branches')
export class Branch {
  @PrimaryColumn({ type: 'text' })
  id!: string;

  @Column({ type: 'text' })
  chain!: Chain;

  @Column({ type: 'text' })
  name!: string;

  @Column({ type: 'text' })
  region!: string;

  /** Raised by every import. A match computed at a lower version is outdated. */
  @Column({ type: 'integer' })
  catalogVersion!: number;

  @Column({ type: 'timestamptz' })
  pricesUpdatedAt!: Date;
}
