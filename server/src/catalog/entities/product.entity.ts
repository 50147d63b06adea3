import { Column, Entity, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import type { Chain } from '../../stores/chains';
import type { Classification, ProductDetails } from '../catalog.types';

/**
 * Branches of a chain share a row while their files describe the product identically. `details` never changes: a new
 * description is a new row, so one branch's import cannot alter the names or allergen labels of another branch.
 */
@Entity('products')
@Unique(['chain', 'detailsHash'])
export class Product {
  @PrimaryGeneratedColumn('identity', { type: 'integer', generatedIdentity: 'ALWAYS' })
  id!: number;

  @Column({ type: 'text' })
  chain!: Chain;

  @Column({ type: 'text' })
  detailsHash!: string;

  @Column({ type: 'json' })
  details!: ProductDetails;

  @Column({ type: 'json' })
  classification!: Classification;

  /** `classification.brandKey`, indexed to recognise a brand that only another chain sells. */
  @Column({ type: 'text' })
  @Index()
  brandKey!: string;

  @Column({ type: 'text' })
  classifierVersion!: string;
}
