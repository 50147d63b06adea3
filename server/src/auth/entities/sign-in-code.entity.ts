import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  @Index()
  emailHash!: string;

  /** Salted with `id`. */
  @Column('text')
  codeHash!: string;

  @Column('integer', { default: 0 })
  attemptCount!: number;

  @Column('boolean', { default: false })
  isUsed!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
