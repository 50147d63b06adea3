import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Branch } from '../../stores/entities/branch.entity';
import { Product } from './product.entity';

/** The price and availability of a product at one branch. */
@Entity('offers')
export class Offer {
  @PrimaryColumn({ type: 'text' })
  @ForeignKey(() => Branch, { onDelete: 'CASCADE' })
  branchId!: string;

  @PrimaryColumn({ type: 'integer' })
  @ForeignKey(() => Product)
  @Index()
  productRowId!: number;

  @Column({ type: 'integer' })
  priceCents!: number;

  @Column({ type: 'integer', nullable: true })
  promoPriceCents!: number | null;

  @Column({ type: 'text', nullable: true })
  promoText!: string | null;

  @Column({ type: 'text', nullable: true })
  aisleLabel!: string | null;

  @Column({ type: 'boolean' })
  available!: boolean;
}
