import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import type { Aisle } from '../../foods/food.types';
import { Household } from '../../households/entities/household.entity';
import { Branch } from '../../stores/entities/branch.entity';

@Entity('aisle_orders')
export class AisleOrder {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  householdId!: string;

  @PrimaryColumn('text')
  @ForeignKey(() => Branch, { onDelete: 'CASCADE' })
  branchId!: string;

  @Column('text', { array: true })
  aisles!: Aisle[];

  @Column('boolean')
  isManual!: boolean;
}
