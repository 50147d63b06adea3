import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';

/** An account's default branches. A list's own branches are a column of the list. */
@Entity('store_sets')
export class StoreSet {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text', { array: true })
  branchIds!: string[];
}
