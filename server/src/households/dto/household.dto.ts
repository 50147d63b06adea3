import { ApiProperty } from '@nestjs/swagger';
import { IsInt, Max, Min } from 'class-validator';
import { IsDisplayName } from '../../http/display-name.decorator';
import { IsOmittable } from '../../http/validation.decorators';
import { type Role, ROLES } from '../household.types';
import { InviteDto } from './invite.dto';

export class MemberDto {
  id!: string;
  displayName!: string | null;

  @ApiProperty({ enum: ROLES, enumName: 'Role' })
  role!: Role;
}

export class HouseholdDto {
  id!: string;
  name!: string;
  defaultServings!: number;
  maxMemberCount!: number;

  /** The owner is first. */
  members!: MemberDto[];

  /** The open invite. Only the owner receives it. */
  invite!: InviteDto | null;
}

export class UpdateHouseholdDto {
  @IsOmittable()
  @IsDisplayName()
  name?: string;

  @IsOmittable()
  @Max(20)
  @Min(1)
  @IsInt()
  defaultServings?: number;
}
