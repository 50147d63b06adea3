import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Branch } from '../../stores/entities/branch.entity';
import { Product } from './product.entity';

/** The price and availability of a product at one branch. */
@Entity('offers')
export class Offer {
  @PrimaryColumn({ name: 'branch_id', type: 'text' })
  @ForeignKey(() => Branch, { name: 'offers_branch_id_fkey', onDelete: 'CASCADE' })
  branchId!: string;

  @PrimaryColumn({ name: 'product_row_id', type: 'integer' })
  @ForeignKey(() => Product, { name: 'offers_product_row_id_fkey' })
  @Index('offers_product_row_id_idx')
  productRowId!: number;

  @Column({ name: 'price_cents', type: 'integer' })
  priceCents!: number;

  @Column({ name: 'promo_price_cents', type: 'integer', nullable: true })
  promoPriceCents!: number | null;

  @Column({ name: 'promo_text', type: 'text', nullable: true })
  promoText!: string | null;

  @Column({ name: 'aisle_label', type: 'text', nullable: true })
  aisleLabel!: string | null;

  @Column({ type: 'boolean' })
  available!: boolean;
}
